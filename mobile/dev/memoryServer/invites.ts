import { randomInt } from 'node:crypto';

import { millisecondsInWeek } from 'date-fns/constants';

import type { User } from '../../src/api/account';
import type { Schemas } from '../../src/api/apiClient';
import { MAX_MEMBER_COUNT } from '../../src/domain/limits';
import { Refusal } from './refusal';
import type { ServerTrip } from './serverTrip';

const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CODE_LENGTH = 8;

interface InviteRow {
  invite: Schemas['Invite'];
  trip: ServerTrip;
  isRevoked: boolean;
}

export class Invites {
  /** Newest first. */
  private readonly rows: InviteRow[] = [];

  constructor(private readonly getNow: () => Date) {}

  createInvite(trip: ServerTrip, origin: string): Schemas['Invite'] {
    const pickCharacter = (): string => CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length));
    const code = Array.from({ length: CODE_LENGTH }, pickCharacter).join('');
    const expiresAt = new Date(this.getNow().getTime() + millisecondsInWeek).toISOString();
    const invite = { code, url: `${origin}/join/${code}`, expiresAt };
    this.rows.unshift({ invite, trip, isRevoked: false });
    return invite;
  }

  listInvites(trip: ServerTrip): Schemas['Invite'][] {
    return this.rows
      .filter(row => row.trip === trip && !row.isRevoked && !this.isExpired(row))
      .map(row => row.invite);
  }

  revokeInvite(trip: ServerTrip, code: string): void {
    const row = this.rows.find(other => other.trip === trip && other.invite.code === code);
    if (!row) {
      throw new Refusal('invite_not_found');
    }
    row.isRevoked = true;
  }

  previewInvite(user: User, code: string): Schemas['InvitePreview'] {
    const { trip, members } = this.getInvitedTrip(code);
    const { title: tripTitle, coverEmoji, startDate, endDate } = trip;
    const membership = { memberCount: members.size, isMember: members.has(user) };
    return { tripTitle, coverEmoji, startDate, endDate, ...membership };
  }

  joinTrip(user: User, code: string): Schemas['JoinResponse'] {
    const trip = this.getInvitedTrip(code);
    if (!trip.members.has(user)) {
      if (trip.members.size >= MAX_MEMBER_COUNT) {
        throw new Refusal('trip_full');
      }
      trip.members.set(user, this.getNow().toISOString());
      trip.commitRevision();
    }
    return { tripId: trip.trip.id };
  }

  private getInvitedTrip(code: string): ServerTrip {
    const normalizedCode = code.replace(/[\s-]/g, '').toUpperCase();
    const row = this.rows.find(({ invite }) => invite.code === normalizedCode);
    if (!row || row.trip.trip.deletedAt !== null || row.trip.members.size === 0) {
      throw new Refusal('invite_not_found');
    }
    if (row.isRevoked || this.isExpired(row)) {
      throw new Refusal(row.isRevoked ? 'invite_revoked' : 'invite_expired');
    }
    return row.trip;
  }

  private isExpired({ invite }: InviteRow): boolean {
    return new Date(invite.expiresAt) <= this.getNow();
  }
}
