import KeyRound from 'lucide-react-native/icons/key-round';

import type { Trip } from '../../domain/records';
import { useAccountId } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { keepPrivateCopy } from '../../sync/server/accountActions';
import { useConfirm } from '../Dialog';
import { Notice } from '../Notice';
import { showToast } from '../Toast';

/** The two ways out for a shared `trip` whose account is not signed in. */
export function SignInNotice({ trip }: { trip: Trip }) {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const confirm = useConfirm();
  const isOtherAccount = useAccountId() !== null;

  async function replaceWithCopy(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Keep a private copy?',
      message: `On this device, “${trip.title}” becomes a private trip with all your changes. The shared trip stays as it is for its members.`,
      confirmLabel: 'Make it private',
      tone: 'primary',
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await keepPrivateCopy(runtime, trip.id);
    } catch {
      showToast("The copy couldn't be saved. Free up some storage and try again.");
      return;
    }
    navigation.popTo('Tabs');
    showToast(`“${trip.title}” is now a private trip`);
  }

  const copyAction = { label: 'Keep a private copy', onPress: replaceWithCopy };
  if (isOtherAccount) {
    const openSettings = (): void => navigation.popTo('Tabs', { screen: 'Settings' });
    return (
      <Notice
        icon={KeyRound}
        message="This trip is shared under another account. Sign in with that one to sync it."
        actions={[{ label: 'Switch account', onPress: openSettings }, copyAction]}
      />
    );
  }
  const openSignIn = (): void => navigation.navigate('SignIn', { reason: 'sync' });
  return (
    <Notice
      icon={KeyRound}
      message="Sign in to keep this trip in sync. Your changes are safe on this device."
      actions={[{ label: 'Sign in', onPress: openSignIn }, copyAction]}
    />
  );
}
