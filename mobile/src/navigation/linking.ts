import { useEffect } from 'react';

import { parseInviteCode } from '../domain/inviteCodes';
import { useRuntime } from '../hooks/useRuntime';
import { useAppNavigation } from './routes';

function isInviteLink(url: string, apiUrl: string): boolean {
  return ['daystack://join', `${apiUrl}/join`].some(prefix =>
    url.toLowerCase().startsWith(prefix.toLowerCase()),
  );
}

/** Opens Join for each invite link, whether it launched the app or arrived later. */
export function useInviteLinks(): void {
  const navigation = useAppNavigation();
  const { pendingSignInStore, services } = useRuntime();

  useEffect(
    () =>
      services.subscribeToLinks(url => {
        const code = parseInviteCode(url) ?? undefined;
        const isSigningIn =
          code && code === pendingSignInStore.getState().pendingSignIn?.inviteCode;
        if (isInviteLink(url, services.apiUrl) && !isSigningIn) {
          navigation.navigate('Join', { code });
        }
      }),
    [navigation, pendingSignInStore, services],
  );
}

/** Reopens the sheets of a sign-in if the system ended the app while the user read the code. */
export function useResumeSignIn(): void {
  const navigation = useAppNavigation();
  const { pendingSignInStore } = useRuntime();

  useEffect(() => {
    const { pendingSignIn } = pendingSignInStore.getState();
    if (!pendingSignIn) {
      return;
    }
    const { inviteCode } = pendingSignIn;
    if (inviteCode) {
      navigation.navigate('Join', { code: inviteCode });
    }
    navigation.navigate('SignIn', { reason: inviteCode ? 'join' : 'account', inviteCode });
  }, [navigation, pendingSignInStore]);
}
