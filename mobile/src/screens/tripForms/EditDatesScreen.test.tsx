import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildBlock } from '../../../test/builders';
import { buildDatedTrip } from '../../../test/datedTrips';
import { pressButton, typeText } from '../../../test/render';
import { listDayRows, openTrip, pickDates, selectTripAction } from '../../../test/tripScreens';

/** Opens Edit dates for a trip with one block on each of `plannedDates`. */
async function openForm(startDate: string, endDate: string, plannedDates: string[]) {
  const blocks = Object.fromEntries(plannedDates.map(date => [date, [buildBlock('text')]]));
  const document = buildDatedTrip({ startDate, endDate, blocks });
  const { tripStore } = await openTrip(document);
  await selectTripAction('Edit dates');
  return { document, tripStore };
}

function turnMonthWheel(startDate: string) {
  return fireEventAsync(screen.getByLabelText('Choose start date'), 'changeText', startDate, true);
}

async function saveDates(startDate: string, endDate: string) {
  await pickDates(startDate, endDate);
  await pressButton('Save');
}

describe('Edit dates', () => {
  describe('when both ends move equally', () => {
    async function postponeTrip() {
      const plannedDates = ['2027-06-03', '2027-06-04', '2027-06-05'];
      const result = await openForm('2027-06-03', '2027-06-05', plannedDates);
      await saveDates('2027-06-10', '2027-06-12');
      return result;
    }

    it('can move the plan with the dates', async () => {
      await postponeTrip();

      await pressButton('Move the plan');

      expect(await listDayRows()).toEqual([
        'Day 1 · Thu 10 Jun · 1 block',
        'Day 2 · Fri 11 Jun · 1 block',
        'Day 3 · Sat 12 Jun · 1 block',
      ]);
    });

    it('can keep the old days as undated days', async () => {
      await postponeTrip();

      await pressButton('Keep as undated');

      expect((await listDayRows()).slice(2)).toEqual([
        'Day 3 · Sat 12 Jun · No blocks',
        'Day 4 · No date · 1 block',
        'Day 5 · No date · 1 block',
        'Day 6 · No date · 1 block',
      ]);
    });

    it('changes nothing on Cancel', async () => {
      const { document, tripStore } = await postponeTrip();

      await pressButton('Cancel');

      expect(tripStore.listDocuments()).toEqual([document]);
    });
  });

  it('adds an empty day for an earlier start without asking', async () => {
    await openForm('2027-06-10', '2027-06-12', ['2027-06-11']);

    await typeText('Choose start date', '2027-06-09');
    await pressButton('Save');

    expect(await listDayRows()).toEqual([
      'Day 1 · Wed 9 Jun · No blocks',
      'Day 2 · Thu 10 Jun · No blocks',
      'Day 3 · Fri 11 Jun · 1 block',
      'Day 4 · Sat 12 Jun · No blocks',
    ]);
  });

  it('keeps a planned day undated and removes an empty one after confirmation', async () => {
    await openForm('2027-06-01', '2027-06-07', ['2027-06-07']);
    await saveDates('2027-06-01', '2027-06-05');

    await pressButton('Change dates');

    expect((await listDayRows()).slice(4)).toEqual([
      'Day 5 · Sat 5 Jun · No blocks',
      'Day 6 · No date · 1 block',
    ]);
  });

  it("keeps the trip's length when the start moves past the end", async () => {
    await openForm('2027-06-03', '2027-06-05', []);

    await typeText('Choose start date', '2027-06-10');

    expect(screen.getByLabelText('Choose end date')).toHaveDisplayValue('2027-06-12');
  });

  it('stays on the start date while the month wheel turns', async () => {
    await openForm('2027-06-03', '2027-06-05', []);

    await turnMonthWheel('2027-09-03');

    expect(screen.getByLabelText('Choose start date')).toHaveDisplayValue('2027-09-03');
  });

  it('restores the end when the month wheel turns back', async () => {
    await openForm('2027-06-03', '2027-06-05', []);
    await turnMonthWheel('2027-09-03');

    await turnMonthWheel('2027-06-03');

    expect(screen.getByRole('button', { name: 'End date, Sat 5 Jun' })).toBeVisible();
  });

  it('keeps every day when the dates are removed', async () => {
    await openForm('2027-06-03', '2027-06-04', ['2027-06-04']);
    await pressButton('Clear dates');
    await pressButton('Save');

    await pressButton('Remove dates');

    expect(await listDayRows()).toEqual([
      'Day 1 · No date · No blocks',
      'Day 2 · No date · 1 block',
    ]);
  });
});
