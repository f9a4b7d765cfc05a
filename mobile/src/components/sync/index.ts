export { BlockSyncBadge } from './BlockSyncBadge';
export { LostTripNotices } from './LostTripNotices';
export { SyncNotices } from './SyncNotices';
export { TripBadges } from './TripBadges';
