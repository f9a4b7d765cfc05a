import { type DateRange, shiftDate, toCalendarDate } from '../../src/domain/dates';
import { addBlock } from '../../src/domain/edits/blockEdits';
import { setBlockPinned } from '../../src/domain/edits/blockPositionEdits';
import { setTripDates } from '../../src/domain/edits/dateEdits';
import { addDay, setDayLabel } from '../../src/domain/edits/dayEdits';
import { createTripRecord } from '../../src/domain/edits/newRecords';
import { createTripDocument } from '../../src/domain/tripDocument';
import type { AppServices } from '../../src/services/appServices';
import { loadDeviceId } from '../../src/store/deviceId';
import { TripStore } from '../../src/store/tripStore';
import { BANGKOK_TRIP } from './bangkokTrip';
import { PAST_TRIP, UNDATED_TRIP, UPCOMING_TRIP } from './otherTrips';
import { drawSampleImage, SAMPLE_IMAGE } from './sampleImage';
import type { SampleBlock, SampleTrip } from './sampleTrip';

const HAS_SAMPLES_KEY = 'preview:hasSamples';

/** Stores the sample trips if the page's address has `?sample` and they were not added before. */
export async function addSampleTrips(services: AppServices): Promise<void> {
  const isRequested = new URLSearchParams(location.search).has('sample');
  if (!isRequested || (await services.storage.getItem(HAS_SAMPLES_KEY))) {
    return;
  }
  await services.imageFiles.writeBytes(SAMPLE_IMAGE.localUri, await drawSampleImage());
  const store = new TripStore(services, await loadDeviceId(services));
  for (const sample of [BANGKOK_TRIP, UPCOMING_TRIP, UNDATED_TRIP, PAST_TRIP]) {
    addSampleTrip(store, sample, services.getNow());
  }
  await store.flushWrites();
  store.dispose();
  await services.storage.setItem(HAS_SAMPLES_KEY, 'true');
}

function addSampleTrip(store: TripStore, sample: SampleTrip, now: Date): void {
  const { id, title, coverEmoji } = sample;
  store.addTrip(context =>
    createTripDocument({ ...createTripRecord({ title, coverEmoji, range: null }, context), id }),
  );
  addSampleBlocks(store, id, null, sample.tripInfo);
  for (const { label, blocks } of sample.days) {
    for (const day of store.editTrip(id, addDay()).days ?? []) {
      store.editTrip(id, setDayLabel(day.id, label));
      addSampleBlocks(store, id, day.id, blocks);
    }
  }
  store.editTrip(id, setTripDates(getDateRange(sample, now)));
}

function addSampleBlocks(
  store: TripStore,
  tripId: string,
  dayId: string | null,
  samples: SampleBlock[],
): void {
  for (const { isPinned, ...draft } of samples) {
    const [block] = store.editTrip(tripId, addBlock(dayId, draft)).blocks ?? [];
    if (block && isPinned) {
      store.editTrip(tripId, setBlockPinned(block.id, true));
    }
  }
}

function getDateRange({ startDayOffset, days }: SampleTrip, now: Date): DateRange | null {
  if (startDayOffset === null) {
    return null;
  }
  const startDate = shiftDate(toCalendarDate(now), startDayOffset);
  return { startDate, endDate: shiftDate(startDate, days.length - 1) };
}
