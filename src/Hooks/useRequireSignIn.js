import {useContext} from 'react';
import {SignInContext} from '../Context/SignInContext';

/**
 * Returns `requireSignIn(action, prompt?)`, which runs `action` at once for a member, and for a
 * guest after the sign-in sheet succeeds. `prompt` is `{title, photo?, illustration?}`.
 */
export function useRequireSignIn() {
  return useContext(SignInContext);
}
