import { type DialogOptions, useDialog } from '../../components/Dialog';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../domain/formatting';
import { useRuntime } from '../../hooks/useRuntime';
import { keepPrivateCopy, listAccountTrips, signOut } from '../../sync/server/accountActions';
import { countUnsentChanges } from '../../sync/server/sharedTrips';

const CONFIRMATION: DialogOptions<'discard'> = {
  title: 'Sign out?',
  message: 'Shared trips leave this device until you sign in again. Private trips stay.',
  choices: [{ label: 'Sign out', value: 'discard' }],
};

function buildWarning(tripCount: number): DialogOptions<'keepCopies' | 'discard'> {
  return {
    title: "Some changes haven't synced",
    message: `Your latest changes to ${formatCount(tripCount, 'shared trip')} exist only on this device, and shared trips leave it when you sign out.`,
    choices: [
      { label: 'Keep a copy and sign out', value: 'keepCopies' },
      { label: 'Discard and sign out', value: 'discard', tone: 'danger' },
    ],
  };
}

/** Returns a function that signs out after a confirmation, or after a warning about unsent changes. */
export function useSignOut(): () => Promise<void> {
  const runtime = useRuntime();
  const showDialog = useDialog();

  return async () => {
    const unsentTrips = listAccountTrips(runtime).filter(
      document => countUnsentChanges(document) > 0,
    );
    const choice = await showDialog(
      unsentTrips.length > 0 ? buildWarning(unsentTrips.length) : CONFIRMATION,
    );
    if (choice === null) {
      return;
    }
    try {
      if (choice === 'keepCopies') {
        await Promise.all(unsentTrips.map(({ trip }) => keepPrivateCopy(runtime, trip.id)));
      }
      await signOut(runtime);
    } catch {
      showToast("Couldn't finish signing out. Free up some storage and try again.");
    }
  };
}
