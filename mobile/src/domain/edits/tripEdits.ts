import type { Trip } from '../records';
import { getNextTimestamp } from '../timestamps';
import type { TripEdit } from './edit';

export function setTripDetails(details: Partial<Pick<Trip, 'title' | 'coverEmoji'>>): TripEdit {
  return ({ trip }, { now }) => {
    const { title = trip.title, coverEmoji = trip.coverEmoji } = details;
    if (title === trip.title && coverEmoji === trip.coverEmoji) {
      return {};
    }
    return {
      trip: { ...trip, title, coverEmoji, updatedAt: getNextTimestamp(trip.updatedAt, now) },
    };
  };
}

/** Moves the trip to Recently deleted, or restores it from there. */
export function setTripDeleted(isDeleted: boolean): TripEdit {
  return ({ trip }, { now }) => ({
    trip: {
      ...trip,
      deletedAt: isDeleted ? now.toISOString() : null,
      deletionUpdatedAt: getNextTimestamp(trip.deletionUpdatedAt, now),
    },
  });
}
