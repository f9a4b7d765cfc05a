import { LogManager } from '@maplibre/maplibre-react-native';

/** Matches "Failed to load tile 14/7772/6279=>14 for source NAME: REASON". */
const TILE_FAILURE_PATTERN = /Failed to load (?:tile|source)/;

const subscriptions = new Set<{ sourceId: string | null; listener: () => void }>();

function handleLog({ message }: { message: string }): boolean {
  if (!TILE_FAILURE_PATTERN.test(message)) {
    return false;
  }
  for (const { sourceId, listener } of subscriptions) {
    if (sourceId === null || message.includes(sourceId)) {
      listener();
    }
  }
  return true;
}

/**
 * Calls `listener` when a tile fails, which MapLibre reports in its log only.
 *
 * @param sourceId - `null` matches every source.
 * @returns A function that unsubscribes.
 */
export function subscribeToTileFailures(sourceId: string | null, listener: () => void): () => void {
  // LogManager keeps a single handler, so all maps share `handleLog`.
  LogManager.onLog(handleLog);
  const subscription = { sourceId, listener };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}
