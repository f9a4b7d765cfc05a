import { fireEventAsync, screen } from '@testing-library/react-native';

import { buildBlock, buildTrip, NOW } from '../../../test/builders';
import { buildDayDocument, buildTextBlocks, FIRST_DAY_ID } from '../../../test/dayBuilders';
import { createFakeServices } from '../../../test/fakeServices';
import { pressButton } from '../../../test/render';
import { renderDay, renderFirstDay } from '../../../test/renderDay';

describe('Day Detail', () => {
  it('switches days from the strip', async () => {
    await renderDay(buildTextBlocks('Castle'));

    await fireEventAsync.press(screen.getByRole('button', { name: /^Day 2/ }));

    expect(screen.getByRole('heading', { name: 'Belém' })).toBeOnTheScreen();
    expect(screen.getByText('Nothing planned')).toBeOnTheScreen();
  });

  it('badges the next time block of today without reordering', async () => {
    const blocks = ['18:00', '09:00', '12:00'].map(start =>
      buildBlock('time', { payload: { start } }),
    );
    const services = { ...createFakeServices(), getNow: () => new Date(2027, 5, 3, 10) };

    await renderFirstDay({ documents: [buildDayDocument(blocks)], services });

    expect(screen.getAllByTestId('block-card')[2]).toContainElement(screen.getByText('Up next'));
  });

  it('explains that its day was deleted elsewhere', async () => {
    const { receiveChanges } = await renderDay();

    await receiveChanges({ tombstones: [{ id: FIRST_DAY_ID, deletedAt: NOW, versionVector: {} }] });

    expect(screen.getByText('This day was deleted')).toBeOnTheScreen();
  });

  it('explains that its trip was deleted elsewhere', async () => {
    const { receiveChanges } = await renderDay();

    await receiveChanges({ trip: buildTrip({ deletedAt: NOW }) });

    expect(screen.getByText('This trip is no longer here')).toBeOnTheScreen();
  });
});

describe('Paste', () => {
  async function pasteText(text: string) {
    const runtime = await renderDay();
    runtime.services.clipboard.readContent.mockResolvedValue({ type: 'text', text });
    await pressButton('Paste');
    return runtime;
  }

  it('does not read the clipboard until it is pressed', async () => {
    const { services } = await renderDay();

    expect(services.clipboard.readContent).not.toHaveBeenCalled();
  });

  it.each([
    ['Skip the queue', 'text', { body: 'Skip the queue' }],
    ['- [x] Hat', 'checklist', { items: [{ text: 'Hat', done: true }] }],
    ['geo:38.7139,-9.1334?q=Castle', 'location', { name: 'Castle', lat: 38.7139 }],
    ['example.com/a', 'link', { url: 'https://example.com/a' }],
    ['2pm Lunch', 'time', { start: '14:00', text: 'Lunch' }],
    ['+351 210 000 000', 'phone', { number: '+351 210 000 000' }],
  ])('saves %j through the %s editor', async (text, kind, payload) => {
    const { listStoredBlocks } = await pasteText(text);

    await pressButton('Save');

    expect(listStoredBlocks()).toMatchObject([{ kind, payload }]);
  });

  it('asks before an untouched draft is discarded', async () => {
    await pasteText('Skip the queue');

    await pressButton('Close');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('says that the clipboard is empty', async () => {
    await renderDay();

    await pressButton('Paste');

    expect(await screen.findByText(/^Nothing to paste/)).toBeOnTheScreen();
  });

  it('says that the clipboard could not be read', async () => {
    const { services } = await renderDay();
    services.clipboard.readContent.mockRejectedValue(new Error('Pasteboard unavailable'));

    await pressButton('Paste');

    expect(await screen.findByText("The clipboard couldn't be read")).toBeOnTheScreen();
  });
});
