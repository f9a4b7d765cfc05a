import { differenceInHours } from 'date-fns/differenceInHours';

import type { Invite } from '../../api/invites';
import { formatCount } from '../../domain/formatting';
import { formatInviteCode } from '../../domain/inviteCodes';

export function formatInviteExpiry({ expiresAt }: Pick<Invite, 'expiresAt'>, now: Date): string {
  const hourCount = differenceInHours(expiresAt, now);
  if (hourCount < 1) {
    return 'Expires within the hour.';
  }
  const duration =
    hourCount < 24
      ? formatCount(hourCount, 'hour')
      : formatCount(Math.round(hourCount / 24), 'day');
  return `Expires in ${duration}.`;
}

export function formatInviteMessage({ code, url }: Invite, tripTitle: string): string {
  return `Plan “${tripTitle}” with me on Daystack: ${url}\n\nOr tap Join in the app and enter ${formatInviteCode(code)}.`;
}
