import {useDispatch, useSelector} from 'react-redux';
import {
  removeFavourite,
  saveFavourite,
  selectIsFavourite,
} from '../Reducers/favouritesSlice';
import {showToast} from '../Reducers/toastSlice';
import {useAdapters} from './useAdapters';
import {useRequireSignIn} from './useRequireSignIn';

/** `target` is `{targetType, targetId}`; `signInPrompt` is shown to a guest. */
export function useFavourite(target, signInPrompt) {
  const dispatch = useDispatch();
  const {clock} = useAdapters();
  const requireSignIn = useRequireSignIn();
  const isFavourite = useSelector(state => selectIsFavourite(state, target));

  function applyToggle() {
    const saveAction = saveFavourite({
      ...target,
      createdAt: new Date(clock.getNowMs()).toISOString(),
    });
    if (isFavourite) {
      dispatch(removeFavourite(target));
      dispatch(
        showToast({textKey: 'favourites.removed', undoAction: saveAction}),
      );
    } else {
      dispatch(saveAction);
    }
  }

  return {
    isFavourite,
    toggleFavourite: () => requireSignIn(applyToggle, signInPrompt),
  };
}
