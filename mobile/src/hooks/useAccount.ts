import { useStore } from 'zustand';

import { selectAccountId, type SessionState } from '../api/session';
import { type SignInParams, useAppNavigation } from '../navigation/routes';
import { useRuntime } from './useRuntime';

/** Other members need a name to know the user by. */
function isSignInComplete({ status, user }: SessionState): boolean {
  return status === 'signedIn' && Boolean(user?.displayName);
}

/** Returns `null` unless a user is signed in. */
export function useAccountId(): string | null {
  return useStore(useRuntime().session.state, selectAccountId);
}

export function useIsSignInComplete(): boolean {
  return useStore(useRuntime().session.state, isSignInComplete);
}

/**
 * Returns a function that opens the sign-in sheet unless sign-in is complete. It resolves when
 * the calling screen has the focus again, to whether sign-in is complete by then.
 */
export function useRequireSignIn(): (params: SignInParams) => Promise<boolean> {
  const navigation = useAppNavigation();
  const { session } = useRuntime();

  return async params => {
    if (isSignInComplete(session.state.getState())) {
      return true;
    }
    navigation.navigate('SignIn', params);
    return new Promise(resolve => {
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve(isSignInComplete(session.state.getState()));
      });
    });
  };
}
