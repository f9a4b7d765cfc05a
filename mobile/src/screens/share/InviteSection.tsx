import Link from 'lucide-react-native/icons/link';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { RequestErrorNotice, showRequestError } from '../../components/RequestErrorNotice';
import { MAX_MEMBER_COUNT } from '../../domain/limits';
import type { TripDocument } from '../../domain/tripDocument';
import { useTheme } from '../../theme';
import { InviteCard } from './InviteCard';
import { useCreateInvite, useInvites } from './shareRequests';

/** The open invites of a trip, for its owner. */
export function InviteSection({ document }: { document: TripDocument }) {
  const { trip, members } = document;
  const { colors } = useTheme();
  const invites = useInvites(trip.id);
  const creation = useCreateInvite(trip.id);
  const isFull = members.length >= MAX_MEMBER_COUNT;

  return (
    <>
      <RequestErrorNotice error={invites.error} onRetry={invites.refetch} />
      {invites.isPending && (
        <Card style={styles.placeholder}>
          <ActivityIndicator aria-label="Loading invites" color={colors.accent} />
        </Card>
      )}
      {invites.data?.length === 0 && !isFull && (
        <Card style={styles.placeholder}>
          <EmptyState
            icon={UserPlus}
            title="Who's coming?"
            message="Create a link and send it to them. It works for 7 days, or until you revoke it."
          />
        </Card>
      )}
      {invites.data?.map(invite => (
        <InviteCard key={invite.code} trip={trip} invite={invite} />
      ))}
      {isFull ? (
        <Notice icon={Users} message="This trip is full. Remove a member to invite someone else." />
      ) : (
        <Button
          label="Create invite link"
          icon={Link}
          tone={invites.data?.length === 0 ? 'primary' : 'surface'}
          size="large"
          isBusy={creation.isPending}
          onPress={() => creation.mutate(undefined, { onError: showRequestError })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as an invite card, so that the members do not move when the invites arrive.
  placeholder: { justifyContent: 'center', minHeight: 216 },
});
