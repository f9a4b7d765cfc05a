import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';

import { describeError, hasErrorCode } from '../../api/apiError';
import type { InvitePreview } from '../../api/invites';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { MAX_MEMBER_COUNT } from '../../domain/limits';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { joinTrip } from '../../sync/server/tripActions';
import {
  InviteLoadingCard,
  type InviteMessage,
  InviteMessageCard,
  TripPreviewCard,
} from './InviteCards';

const REFUSALS = [
  {
    code: 'invite_not_found',
    icon: SearchX,
    title: 'No invite has this code',
    message: "Check it for typos, or ask the trip's owner to send it again.",
  },
  {
    code: 'invite_expired',
    icon: Clock,
    title: 'This invite has expired',
    message: "Invites last 7 days. Ask the trip's owner for a new one.",
  },
  {
    code: 'invite_revoked',
    icon: Ban,
    title: 'This invite was revoked',
    message: "Ask the trip's owner for a new one.",
  },
] as const;

function findRefusal(error: unknown): InviteMessage | undefined {
  return REFUSALS.find(({ code }) => hasErrorCode(error, code));
}

interface InviteLookupProps {
  code: string;
  lookup: UseQueryResult<InvitePreview>;
}

/** The trip that `code` invites to, with the Join button, or the reason why there is none. */
export function InviteLookup({ code, lookup }: InviteLookupProps) {
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const join = useMutation({ mutationFn: () => joinTrip(runtime, code) });

  function joinAndOpenTrip(): void {
    join.mutate(undefined, {
      onSuccess: tripId =>
        navigation.popTo('Main', { screen: 'TripDetail', params: { tripId }, pop: true }),
    });
  }

  const refusal = findRefusal(join.error ?? lookup.error);
  if (refusal) {
    return <InviteMessageCard tone="warning" {...refusal} />;
  }
  if (lookup.isPending) {
    return <InviteLoadingCard />;
  }
  if (!lookup.data) {
    return (
      <>
        <InviteMessageCard
          icon={CloudOff}
          tone="warning"
          title="Couldn't check this invite"
          message={describeError(lookup.error)}
        />
        <Button label="Try again" size="large" onPress={lookup.refetch} />
      </>
    );
  }

  const { isMember, memberCount } = lookup.data;
  const isFull = !isMember && memberCount >= MAX_MEMBER_COUNT;
  return (
    <>
      <TripPreviewCard preview={lookup.data} />
      {isMember && (
        <Notice icon={CircleCheck} tone="accent" message="You're already a member of this trip." />
      )}
      {isFull && (
        <Notice
          icon={Users}
          message={`This trip is full. It can have up to ${MAX_MEMBER_COUNT} members.`}
        />
      )}
      <RequestErrorNotice error={join.error} />
      <Button
        label={isMember ? 'Open trip' : 'Join'}
        size="large"
        isBusy={join.isPending}
        isDisabled={isFull}
        onPress={joinAndOpenTrip}
      />
    </>
  );
}
