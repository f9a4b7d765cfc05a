import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { createInvite, type Invite, listInvites, revokeInvite } from '../../api/invites';
import { useAccountId } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { removeMember } from '../../sync/server/tripActions';

function useInvitesOptions(tripId: string) {
  const { session } = useRuntime();
  return queryOptions({
    queryKey: [useAccountId(), 'invites', tripId],
    queryFn: () => listInvites(session.getClient(), tripId),
  });
}

/** Returns a function that changes the listed invites at once, and then loads them again. */
function useUpdateInvites(tripId: string): (update: (invites: Invite[]) => Invite[]) => void {
  const queryClient = useQueryClient();
  const { queryKey } = useInvitesOptions(tripId);
  return update => {
    queryClient.setQueryData(queryKey, (invites = []) => update(invites));
    void queryClient.invalidateQueries({ queryKey });
  };
}

export function useInvites(tripId: string) {
  return useQuery(useInvitesOptions(tripId));
}

export function useCreateInvite(tripId: string) {
  const { session } = useRuntime();
  const updateInvites = useUpdateInvites(tripId);
  return useMutation({
    mutationFn: () => createInvite(session.getClient(), tripId),
    onSuccess: created =>
      updateInvites(invites => [created, ...invites.filter(({ code }) => code !== created.code)]),
  });
}

export function useRevokeInvite(tripId: string, code: string) {
  const { session } = useRuntime();
  const updateInvites = useUpdateInvites(tripId);
  return useMutation({
    mutationFn: () => revokeInvite(session.getClient(), tripId, code),
    onSuccess: () => updateInvites(invites => invites.filter(invite => invite.code !== code)),
  });
}

/** The server also revokes every open invite, so that the member cannot join again. */
export function useRemoveMember(tripId: string, userId: string) {
  const runtime = useRuntime();
  const updateInvites = useUpdateInvites(tripId);
  return useMutation({
    mutationFn: () => removeMember(runtime, tripId, userId),
    onSuccess: () => updateInvites(() => []),
  });
}
