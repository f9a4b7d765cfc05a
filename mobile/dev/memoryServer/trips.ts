import { createHash } from 'node:crypto';

import type { User } from '../../src/api/account';
import type { Schemas } from '../../src/api/apiClient';
import { tripSchema } from '../../src/domain/records';
import { Refusal } from './refusal';
import { ServerTrip } from './serverTrip';

export class Trips {
  readonly tripsById = new Map<string, ServerTrip>();

  constructor(private readonly getNow: () => Date) {}

  authorizeMember(user: User, tripId: string): ServerTrip {
    const trip = this.tripsById.get(tripId);
    if (!trip?.hasAccess(user)) {
      throw new Refusal('trip_not_found');
    }
    return trip;
  }

  authorizeOwner(user: User, tripId: string): ServerTrip {
    const trip = this.authorizeMember(user, tripId);
    if (!trip.isOwner(user)) {
      throw new Refusal('owner_required');
    }
    return trip;
  }

  listTrips(user: User): Schemas['TripSummary'][] {
    return [...this.tripsById]
      .filter(([, trip]) => trip.hasAccess(user))
      .map(([id, trip]) => ({ id, revision: trip.revision, role: trip.getRole(user) }));
  }

  shareTrip(user: User, request: Schemas['TripRequest']): Schemas['Trip'] {
    const serverFields = { ownerId: user.id, isShared: true };
    const record = { ...tripSchema.parse({ ...request, ...serverFields }), ...serverFields };
    const trip = this.tripsById.get(record.id) ?? new ServerTrip(record);
    if (!trip.isOwner(user)) {
      throw new Refusal('trip_id_taken');
    }
    trip.members.set(user, this.getNow().toISOString());
    this.tripsById.set(record.id, trip);
    return trip.trip;
  }

  eraseDeletedTrip(user: User, tripId: string): void {
    const trip = this.authorizeOwner(user, tripId);
    if (trip.trip.deletedAt === null) {
      throw new Refusal('trip_not_deleted');
    }
    this.endMembership(trip, user);
  }

  removeMember(user: User, tripId: string, memberId: string): void {
    const trip =
      user.id === memberId ? this.authorizeMember(user, tripId) : this.authorizeOwner(user, tripId);
    if (memberId === trip.trip.ownerId) {
      throw new Refusal('owner_cannot_leave');
    }
    const member = [...trip.members.keys()].find(({ id }) => id === memberId);
    if (member) {
      this.endMembership(trip, member);
    }
  }

  removeUser(user: User): void {
    [...this.tripsById.values()]
      .filter(trip => trip.members.has(user))
      .forEach(trip => this.endMembership(trip, user));
  }

  storeImage(user: User, tripId: string, bytes: ArrayBuffer): Schemas['UploadResponse'] {
    const trip = this.authorizeMember(user, tripId);
    const content = new Uint8Array(bytes);
    if (content[0] !== 0xff || content[1] !== 0xd8) {
      throw new Refusal('invalid_image');
    }
    const digest = createHash('sha256').update(content).digest('hex');
    const remotePath = `/trips/${tripId}/media/${digest}.jpg`;
    trip.images.set(remotePath, bytes);
    return { remotePath };
  }

  readImage(user: User, tripId: string, remotePath: string): ArrayBuffer {
    const bytes = this.authorizeMember(user, tripId).images.get(remotePath);
    if (!bytes) {
      throw new Refusal('image_not_found');
    }
    return bytes;
  }

  /** Erases the trip if `member` owns it. */
  private endMembership(trip: ServerTrip, member: User): void {
    if (trip.isOwner(member)) {
      this.tripsById.delete(trip.trip.id);
      trip.members.clear();
    }
    trip.members.delete(member);
    trip.commitRevision();
  }
}
