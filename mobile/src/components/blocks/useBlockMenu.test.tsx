import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { buildBlock } from '../../../test/builders';
import {
  buildDayBagChecklist,
  buildDayDocument,
  buildTextBlocks,
  SECOND_DAY_ID,
} from '../../../test/dayBuilders';
import { pressButton } from '../../../test/render';
import { renderDay, renderFirstDay, selectBlockAction } from '../../../test/renderDay';
import { shareWithMember } from '../../../test/sharedTrips';

describe('the block menu', () => {
  it('opens on a long press', async () => {
    await renderDay(buildTextBlocks('Castle'));

    await fireEventAsync(screen.getByText('Castle'), 'longPress');

    expect(await screen.findByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
  });

  it('names who last edited a shared block', async () => {
    const { member } = await shareWithMember(buildDayDocument(buildTextBlocks('Castle')));
    await renderFirstDay({ services: member.services });

    await pressButton('Options for Castle');

    expect(await screen.findByText(/Edited by owner/)).toBeOnTheScreen();
  });

  it('opens a link in the browser', async () => {
    const { services } = await renderDay([buildBlock('link')]);

    await selectBlockAction('example.com', 'Open in browser');

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith('https://example.com');
  });

  it('opens a location in the maps app', async () => {
    const { services } = await renderDay([buildBlock('location')]);

    await selectBlockAction('Belém Tower', 'Open in maps app');

    expect(services.linkOpener.openUrl).toHaveBeenCalledWith(expect.stringContaining('38.6916'));
  });

  it('calls a number without its formatting', async () => {
    const payload = { number: '+1 (202) 555-0142', label: 'Taxi' };
    const { services } = await renderDay([buildBlock('phone', { payload })]);

    await selectBlockAction('Taxi', 'Call');

    expect(services.linkOpener.startCall).toHaveBeenCalledWith('tel:+12025550142');
  });

  it('says so when the device cannot call', async () => {
    const { services } = await renderDay([buildBlock('phone', { payload: { label: 'Taxi' } })]);
    services.linkOpener.startCall.mockResolvedValue(false);

    await selectBlockAction('Taxi', 'Call');

    expect(await screen.findByText("Calling isn't available on this device")).toBeOnTheScreen();
  });

  it.each([
    ['Pin to trip', false],
    ['Unpin', true],
  ])('applies %s', async (label, pinned) => {
    const { listStoredBlocks } = await renderDay([buildDayBagChecklist({ pinned })]);

    await selectBlockAction('Day bag', label);

    expect(listStoredBlocks()).toMatchObject([{ pinned: !pinned }]);
  });

  it('does not offer to pin a Trip Info block', async () => {
    const { receiveChanges } = await renderDay();
    await receiveChanges({ blocks: buildTextBlocks('Visa') });
    await pressButton('Back');

    await pressButton('Options for Visa');

    await screen.findByRole('button', { name: 'Duplicate' });
    expect(screen.queryByRole('button', { name: 'Pin to trip' })).toBeNull();
  });
});

describe('Uncheck all', () => {
  it('unchecks every item', async () => {
    await renderDay([buildDayBagChecklist()]);

    await selectBlockAction('Day bag', 'Uncheck all');

    expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(3);
  });

  it('is undone for the items that were checked', async () => {
    await renderDay([buildDayBagChecklist()]);
    await selectBlockAction('Day bag', 'Uncheck all');

    await pressButton('Undo');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent('Tickets');
  });
});

describe('Move to…', () => {
  it('moves a block to another day', async () => {
    const { listStoredBlocks } = await renderDay(buildTextBlocks('Castle'));
    await selectBlockAction('Castle', 'Move to…');

    await pressButton(/^Belém/);

    expect(listStoredBlocks(SECOND_DAY_ID)).toMatchObject([{ payload: { body: 'Castle' } }]);
  });

  it('unpins a block that moves to Trip Info', async () => {
    const { listStoredBlocks } = await renderDay([buildDayBagChecklist({ pinned: true })]);
    await selectBlockAction('Day bag', 'Move to…');

    await pressButton(/^Trip Info/);

    expect(listStoredBlocks(null)).toMatchObject([{ pinned: false }]);
  });

  it('is undone with the index and the pin', async () => {
    const { listStoredBlocks } = await renderDay([
      buildDayBagChecklist({ pinned: true }),
      buildBlock('text'),
    ]);
    await selectBlockAction('Day bag', 'Move to…');
    await pressButton(/^Trip Info/);

    await pressButton('Undo');

    expect(listStoredBlocks()).toMatchObject([
      { kind: 'checklist', pinned: true },
      { kind: 'text' },
    ]);
  });
});

describe('Delete', () => {
  it('keeps the block when the confirmation is cancelled', async () => {
    const { listStoredBlocks } = await renderDay(buildTextBlocks('Castle'));
    await selectBlockAction('Castle', 'Delete');

    await pressButton('Cancel');

    expect(listStoredBlocks()).toHaveLength(1);
  });

  it('removes the block once confirmed', async () => {
    await renderDay(buildTextBlocks('Castle'));
    await selectBlockAction('Castle', 'Delete');

    await pressButton('Delete block');

    expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
  });

  it('is undone with an edit that arrived during the confirmation', async () => {
    const { listStoredBlocks, receiveChanges } = await renderDay(buildTextBlocks('Castle'));
    await selectBlockAction('Castle', 'Delete');
    await receiveChanges({
      blocks: [{ ...listStoredBlocks()[0], kind: 'text', payload: { body: 'Castle at nine' } }],
    });
    await pressButton('Delete block');

    await pressButton('Undo');

    expect(listStoredBlocks()).toMatchObject([{ payload: { body: 'Castle at nine' } }]);
  });

  it('retains the file of an image while Undo is offered', async () => {
    const { imageStore } = await renderDay([buildBlock('image')]);
    await act(() => imageStore.writeBytes('photo.jpg', new ArrayBuffer(1)));
    await selectBlockAction('Image', 'Delete');
    await pressButton('Delete block');

    await act(() => imageStore.deleteUnreferencedFiles());

    expect(imageStore.getUri('photo.jpg')).toBeDefined();
  });
});
