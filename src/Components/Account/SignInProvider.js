import {useCallback, useEffect, useRef, useState} from 'react';
import {useDispatch, useSelector, useStore} from 'react-redux';
import {SignInContext} from '../../Context/SignInContext';
import {selectIsSignedIn} from '../../Reducers/sessionSlice';
import {hideSignIn, showSignIn} from '../../Reducers/signInSlice';
import {SignInSheet} from './SignInSheet';

/** Owns the sign-in sheet, and the guest's action that waits for it. */
export function SignInProvider({children}) {
  const dispatch = useDispatch();
  const store = useStore();
  const isSignedIn = useSelector(selectIsSignedIn);
  const pendingActionRef = useRef(null);
  const [prompt, setPrompt] = useState(null);

  const requireSignIn = useCallback(
    (action, actionPrompt = null) => {
      if (selectIsSignedIn(store.getState())) {
        action?.();
        return;
      }
      pendingActionRef.current = action;
      setPrompt(actionPrompt);
      dispatch(showSignIn());
    },
    [dispatch, store],
  );

  useEffect(() => {
    if (isSignedIn) {
      pendingActionRef.current?.();
      pendingActionRef.current = null;
      setPrompt(null);
    }
  }, [isSignedIn]);

  function handleClose() {
    pendingActionRef.current = null;
    dispatch(hideSignIn());
  }

  return (
    <SignInContext value={requireSignIn}>
      {children}
      <SignInSheet prompt={prompt} onClose={handleClose} />
    </SignInContext>
  );
}
