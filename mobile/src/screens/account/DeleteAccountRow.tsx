import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { type DialogOptions, useDialog } from '../../components/Dialog';
import { Icon } from '../../components/Icon';
import { showRequestError } from '../../components/RequestErrorNotice';
import { Row } from '../../components/Row';
import { showToast } from '../../components/Toast';
import { useRequireSignIn } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import type { AppRuntime } from '../../runtime/appRuntime';
import { deleteAccount, listAccountTrips, listOwnedTrips } from '../../sync/server/accountActions';
import { countUnsentChanges } from '../../sync/server/sharedTrips';
import { useTheme } from '../../theme';

/** Renders nothing for a signed-out user. */
export function DeleteAccountRow() {
  const { colors } = useTheme();
  const runtime = useRuntime();
  const { status } = useStore(runtime.session.state);
  const showDialog = useDialog();
  const requireSignIn = useRequireSignIn();
  const deletion = useMutation({
    mutationFn: (shouldKeepCopies: boolean) => deleteAccount(runtime, { shouldKeepCopies }),
    onSuccess: () => showToast('Your account was deleted'),
    onError: showRequestError,
  });

  async function confirmDeletion(): Promise<void> {
    if (status === 'expired' && !(await requireSignIn({ reason: 'sync' }))) {
      return;
    }
    const choice = await showDialog(buildConfirmation(runtime));
    if (choice !== null) {
      deletion.mutate(choice === 'keepCopies');
    }
  }

  if (status === 'signedOut') {
    return null;
  }
  return (
    <Card>
      {deletion.isPending ? (
        <Row
          title="Deleting your account…"
          titleColor="danger"
          leading={<ActivityIndicator aria-hidden color={colors.danger} />}
        />
      ) : (
        <Row
          title="Delete my account and shared data"
          titleColor="danger"
          leading={<Icon icon={Trash} color="danger" />}
          trailing={null}
          onPress={confirmDeletion}
        />
      )}
    </Card>
  );
}

function buildConfirmation(runtime: AppRuntime): DialogOptions<'keepCopies' | 'discard'> {
  const ownedTrips = listOwnedTrips(runtime);
  const hasOwnedTrips = ownedTrips.length > 0;
  const ownedTitles = ownedTrips.map(({ trip }) => `“${trip.title}”`);
  const joinedTrips = listAccountTrips(runtime).filter(document => !ownedTrips.includes(document));
  const hasUnsentChanges = joinedTrips.some(document => countUnsentChanges(document) > 0);
  const unsentWarning = hasUnsentChanges ? ", and lose the changes that haven't synced" : '';
  const paragraphs = [
    `This erases the account ${runtime.session.state.getState().user?.email} and can't be undone. Your private trips stay.`,
    hasOwnedTrips &&
      `The trips that you own are deleted for every member: ${ownedTitles.join(', ')}. You can keep private copies.`,
    joinedTrips.length > 0 && `You leave the trips that you joined${unsentWarning}.`,
  ];
  return {
    title: 'Delete your account?',
    message: paragraphs.filter(Boolean).join('\n\n'),
    choices: hasOwnedTrips
      ? [
          { label: 'Keep copies and delete', value: 'keepCopies', tone: 'danger' },
          { label: 'Delete without copies', value: 'discard', tone: 'danger' },
        ]
      : [{ label: 'Delete account', value: 'discard', tone: 'danger' }],
  };
}
