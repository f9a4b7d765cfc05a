import { MemoryCloud } from '../../../dev/cloud/memoryCloud';
import { MemoryCloudStore } from '../../../dev/cloud/memoryCloudStore';
import { TRIP_ID } from '../../../test/builders';
import { MAX_MARKER_COUNT, TripMarkers } from './tripMarkers';

it('removes the oldest marker to stay within the key limit', async () => {
  const cloudStore = new MemoryCloudStore(new MemoryCloud(), { isPaused: true });
  const markers = new TripMarkers(cloudStore, {});

  for (let index = 0; index <= MAX_MARKER_COUNT; index++) {
    const updatedAt = new Date(index).toISOString();
    await markers.setMarker(`trip-${index}`, { state: 'purged', updatedAt });
  }

  const keys = Object.keys(await cloudStore.listValues());
  expect(keys).toHaveLength(MAX_MARKER_COUNT);
  expect(keys).not.toContain('trip-0');
});

it('ignores a value that is not a marker', () => {
  const markers = new TripMarkers(new MemoryCloudStore(), { [TRIP_ID]: '{"state":"archived"}' });

  expect(markers.getMarker(TRIP_ID)).toBeUndefined();
});
