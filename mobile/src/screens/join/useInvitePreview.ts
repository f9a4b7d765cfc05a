import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type InvitePreview, previewInvite } from '../../api/invites';
import { useAccountId } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';

/** Sends no request while `code` is `null`. */
export function useInvitePreview(code: string | null): UseQueryResult<InvitePreview> {
  const { session } = useRuntime();
  return useQuery({
    queryKey: [useAccountId(), 'invitePreview', code],
    queryFn: code ? () => previewInvite(session.getClient(), code) : skipToken,
  });
}
