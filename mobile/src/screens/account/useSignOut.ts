import { type DialogOptions, useDialog } from '../../components/Dialog';
import { showToast } from '../../components/Toast';
import { formatCount } from '../../domain/formatting';
import type { TripDocument } from '../../domain/tripDocument';
import { useRuntime } from '../../hooks/useRuntime';
import { keepPrivateCopy, listUnrecoverableTrips, signOut } from '../../sync/server/accountActions';
import { countUnsentChanges } from '../../sync/server/sharedTrips';

const CONFIRMATION: DialogOptions<'discard'> = {
  title: 'Sign out?',
  message: 'Shared trips leave this device until you sign in again. Private trips stay.',
  choices: [{ label: 'Sign out', value: 'discard' }],
};

const EXPIRED_SESSION_TEXT = {
  title: 'Keep the trips you own?',
  message:
    'Your sign-in has expired. If your account was deleted, the trips you own are no longer on the server, and they leave this device when you sign out.',
};

function buildWarning(documents: TripDocument[]): DialogOptions<'keepCopies' | 'discard'> {
  const unsentTripCount = documents.filter(document => countUnsentChanges(document) > 0).length;
  const unsentChangesText = {
    title: "Some changes haven't synced",
    message: `Some or all of ${formatCount(unsentTripCount, 'shared trip')} exists only on this device, and shared trips leave it when you sign out.`,
  };
  return {
    ...(unsentTripCount > 0 ? unsentChangesText : EXPIRED_SESSION_TEXT),
    choices: [
      { label: 'Keep a copy and sign out', value: 'keepCopies' },
      { label: 'Discard and sign out', value: 'discard', tone: 'danger' },
    ],
  };
}

/** Returns a function that signs out after a confirmation, or after an offer of private copies. */
export function useSignOut(): () => Promise<void> {
  const runtime = useRuntime();
  const showDialog = useDialog();

  return async () => {
    const documents = listUnrecoverableTrips(runtime);
    const choice = await showDialog(documents.length > 0 ? buildWarning(documents) : CONFIRMATION);
    if (choice === null) {
      return;
    }
    try {
      if (choice === 'keepCopies') {
        await Promise.all(documents.map(({ trip }) => keepPrivateCopy(runtime, trip.id)));
      }
      await signOut(runtime);
    } catch {
      showToast("Couldn't finish signing out. Free up some storage and try again.");
    }
  };
}
