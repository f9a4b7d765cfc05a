import { dequal } from 'dequal';

import type { User } from '../../src/api/account';
import type { Schemas } from '../../src/api/apiClient';
import { mergeBlock, mergeDay, mergeTrip, type Versions } from '../../src/domain/merge';
import {
  type Block,
  blockSchema,
  type Day,
  daySchema,
  type Tombstone,
  tripSchema,
} from '../../src/domain/records';

type ChangeOutcome = Omit<Schemas['ChangeResult'], 'id'>;

/** Records by ID, each with the revision that last changed it. */
type Table<Item> = Map<string, { record: Item; revision: number }>;

/** One shared trip. It merges with the app's own rule, the stored version being the remote one. */
export class ServerTrip {
  revision = 1;
  /** Maps each member to the time of joining. */
  readonly members = new Map<User, string>();
  readonly images = new Map<string, ArrayBuffer>();
  /** Called after each new revision. */
  readonly listeners = new Set<() => void>();

  private readonly days: Table<Day> = new Map();
  private readonly blocks: Table<Block> = new Map();
  private readonly tombstones: Table<Tombstone> = new Map();
  private hasUncommittedChanges = false;

  constructor(public trip: Schemas['Trip']) {}

  isOwner(user: User): boolean {
    return user.id === this.trip.ownerId;
  }

  getRole(user: User): Schemas['Member']['role'] {
    return this.isOwner(user) ? 'owner' : 'editor';
  }

  hasAccess(user: User): boolean {
    return this.members.has(user) && (this.isOwner(user) || this.trip.deletedAt === null);
  }

  commitRevision(): void {
    this.revision += 1;
    this.hasUncommittedChanges = false;
    this.listeners.forEach(listener => listener());
  }

  /** Returns to a backup that was taken before the first push. */
  restoreEmptyBackup(): void {
    [this.days, this.blocks, this.tombstones, this.images].forEach(table => table.clear());
    this.revision = 1;
  }

  pullChanges(since: number): Schemas['PullResponse'] {
    const listChanged = <Item>(table: Table<Item>): Item[] =>
      [...table.values()].filter(row => row.revision > since).map(row => row.record);
    const members = [...this.members].map(([user, joinedAt]) => ({
      tripId: this.trip.id,
      userId: user.id,
      role: this.getRole(user),
      displayName: user.displayName,
      joinedAt,
    }));
    return {
      revision: this.revision,
      trip: this.revision > since ? this.trip : null,
      members: this.revision > since ? members : null,
      days: listChanged(this.days),
      blocks: listChanged(this.blocks),
      tombstones: listChanged(this.tombstones),
    };
  }

  pushChanges(user: User, { changes }: Schemas['PushRequest']): Schemas['PushResponse'] {
    const results = changes.map(change => ({
      id: change.record.id,
      ...this.applyChange(user, change),
    }));
    if (this.hasUncommittedChanges) {
      this.commitRevision();
    }
    return { results };
  }

  private applyChange(user: User, change: Schemas['ChangeRequest']): ChangeOutcome {
    if ('tripId' in change.record && change.record.tripId !== this.trip.id) {
      return { status: 403, code: 'wrong_trip', detail: 'This belongs to another trip.' };
    }
    if (this.tombstones.has(change.record.id)) {
      return change.type === 'tombstone'
        ? { status: 200 }
        : { status: 404, code: 'record_deleted', detail: 'This was deleted by another member.' };
    }
    try {
      this.mergeChange(user, change);
      return { status: 200 };
    } catch {
      return { status: 400, code: 'invalid_record', detail: 'This value is not valid.' };
    }
  }

  /** @throws ZodError if `record` is invalid. */
  private mergeChange(user: User, { type, record }: Schemas['ChangeRequest']): void {
    switch (type) {
      case 'trip':
        return this.mergeTripRecord(user, record);
      case 'day':
        return this.mergeRow(this.days, daySchema.parse(record), mergeDay);
      case 'block':
        return this.mergeRow(
          this.blocks,
          blockSchema.parse({ ...record, updatedBy: user.id }),
          mergeBlock,
        );
      case 'tombstone':
        this.days.delete(record.id);
        this.blocks.delete(record.id);
        return this.mergeRow(this.tombstones, record, versions => versions.remote);
    }
  }

  private mergeTripRecord(user: User, record: Schemas['TripRequest']): void {
    const { ownerId, deletedAt, deletionUpdatedAt } = this.trip;
    const ownerOnlyFields = this.isOwner(user) ? {} : { deletedAt, deletionUpdatedAt };
    const local = tripSchema.parse({ ...record, ...ownerOnlyFields, ownerId, isShared: true });
    const merged = { ...mergeTrip({ local, remote: this.trip, source: 'server' }), ownerId };
    this.hasUncommittedChanges ||= !dequal(merged, this.trip);
    this.trip = merged;
  }

  private mergeRow<Item extends { id: string }>(
    table: Table<Item>,
    local: Item,
    mergeRecord: (versions: Versions<Item>) => Item,
  ): void {
    const remote = table.get(local.id)?.record;
    const record = remote ? mergeRecord({ local, remote, source: 'server' }) : local;
    if (!dequal(record, remote)) {
      table.set(record.id, { record, revision: this.revision + 1 });
      this.hasUncommittedChanges = true;
    }
  }
}
