import { act, screen } from '@testing-library/react-native';

import { buildBlock, NOW } from '../../../test/builders';
import { pressButton } from '../../../test/render';
import { renderDay } from '../../../test/renderDay';
import { createTombstone } from '../../domain/edits/newRecords';
import type { ImageTransferStatus } from '../../sync/server/imageSync';
import { getTransferKey } from '../../sync/server/imageTransfers';

const block = buildBlock('image');

async function renderImageBlock({
  hasFile,
  status,
}: {
  hasFile: boolean;
  status?: ImageTransferStatus;
}) {
  const runtime = await renderDay([block]);
  await act(async () => {
    if (hasFile) {
      await runtime.imageStore.writeBytes('photo.jpg', new ArrayBuffer(1));
    }
    runtime.imageSync.state.setState({
      statuses: status ? { [getTransferKey(block)]: status } : {},
    });
  });
  return runtime;
}

describe('ImageBlockView', () => {
  it.each([
    ["This image isn't on this device yet", { hasFile: false }],
    ['Downloading image…', { hasFile: false, status: 'downloading' }],
    ["This image couldn't be downloaded", { hasFile: false, status: 'failed' }],
    ['Uploading…', { hasFile: true, status: 'uploading' }],
    [/couldn't be uploaded/, { hasFile: true, status: 'failed' }],
  ] as const)('shows %s for %j', async (message, state) => {
    await renderImageBlock(state);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('says that a missing image waits for a connection', async () => {
    const { services } = await renderImageBlock({ hasFile: false, status: 'failed' });

    await act(async () => services.network.setConnected(false));

    expect(screen.getByText("This image will download when you're online")).toBeOnTheScreen();
  });

  it.each([true, false])('retries a failed transfer if hasFile is %s', async hasFile => {
    const { imageSync } = await renderImageBlock({ hasFile, status: 'failed' });
    const retryTransfers = jest.spyOn(imageSync, 'retryTransfers');

    await pressButton('Try again');

    expect(retryTransfers).toHaveBeenCalledTimes(1);
  });

  it('opens the image full screen', async () => {
    await renderImageBlock({ hasFile: true });

    await pressButton('View image full screen');

    expect(await screen.findByLabelText('Full-screen photo')).toBeOnTheScreen();
  });

  it('explains a deletion while the image is full screen', async () => {
    const { receiveChanges } = await renderImageBlock({ hasFile: true });
    await pressButton('View image full screen');

    await receiveChanges({ tombstones: [createTombstone(block, new Date(NOW))] });

    expect(await screen.findByText('Its block was deleted.')).toBeOnTheScreen();
  });
});
