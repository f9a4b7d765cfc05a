export { BlockSyncBadge } from './BlockSyncBadge';
export { SyncNotices } from './SyncNotices';
export { TripBadges } from './TripBadges';
