import { act, screen } from '@testing-library/react-native';

import { buildBlock, NOW } from '../../../../test/builders';
import { pressButton } from '../../../../test/render';
import { finishAnimations, renderDay, selectBlockAction } from '../../../../test/renderDay';
import { createTombstone } from '../../../domain/edits/newRecords';
import { MAX_IMAGE_BYTES } from '../../../domain/limits';

async function openEditor() {
  const runtime = await renderDay();
  await pressButton('Add image');
  return runtime;
}

describe('the image editor', () => {
  it('re-encodes a picked file to at most 2048 px, whatever its name', async () => {
    const { services } = await openEditor();

    await pressButton('Choose photo');

    expect(services.imageEncoder.encodeJpeg).toHaveBeenCalledWith(
      'file:///tmp/a.jpg',
      expect.objectContaining({ maxEdgePixels: 2048 }),
    );
  });

  it('saves a file name that does not depend on the documents directory', async () => {
    const { services, listStoredBlocks } = await openEditor();
    await pressButton('Take photo');

    await pressButton('Save');

    const [localUri] = Object.keys(await services.imageFiles.listUris());
    expect(localUri).toMatch(/^[\w-]+\.jpg$/);
    expect(listStoredBlocks()[0].payload).toEqual({
      localUri,
      remotePath: null,
      width: 600,
      height: 400,
      caption: null,
    });
  });

  it('clears the remotePath of a replaced image', async () => {
    const { listStoredBlocks } = await renderDay([
      buildBlock('image', { payload: { remotePath: '/media/old' } }),
    ]);
    await selectBlockAction('Image', 'Edit');
    await pressButton('Choose photo');

    await pressButton('Save');

    expect(listStoredBlocks()).toMatchObject([{ payload: { remotePath: null } }]);
  });

  it('asks for a photo after the picker was cancelled', async () => {
    const { services } = await openEditor();
    services.imagePicker.pickImage.mockResolvedValue({ status: 'cancelled' });
    await pressButton('Choose photo');

    await pressButton('Save');

    expect(screen.getByText('Choose a photo first')).toBeOnTheScreen();
  });

  it.each([
    ['cameraUnavailable', "The camera isn't available on this device."],
    ['permissionDenied', 'Camera or photo access is off for Daystack.'],
  ])('explains the picker status %s', async (status, message) => {
    const { services } = await openEditor();
    services.imagePicker.pickImage.mockResolvedValue({ status });

    await pressButton('Take photo');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('explains that a file could not be decoded', async () => {
    const { services } = await openEditor();
    services.imageEncoder.encodeJpeg.mockRejectedValue(new Error('Unsupported format'));

    await pressButton('Choose photo');

    expect(screen.getByText(/^This image couldn't be added/)).toBeOnTheScreen();
  });

  it('refuses an image over 10 MB after compression', async () => {
    const { services } = await openEditor();
    const base64 = Buffer.alloc(MAX_IMAGE_BYTES + 1).toString('base64');
    services.imageEncoder.encodeJpeg.mockResolvedValue({ base64, width: 2048, height: 2048 });

    await pressButton('Choose photo');

    expect(screen.getByText(/over 10 MB/)).toBeOnTheScreen();
  });

  it('retains an unsaved file', async () => {
    const { services, imageStore } = await openEditor();
    await pressButton('Choose photo');

    await act(() => imageStore.deleteUnreferencedFiles());

    expect(Object.keys(await services.imageFiles.listUris())).toHaveLength(1);
  });

  it('releases a discarded file', async () => {
    const { services, imageStore } = await openEditor();
    await pressButton('Choose photo');
    await pressButton('Close');
    await pressButton('Discard');
    await finishAnimations();

    await act(() => imageStore.deleteUnreferencedFiles());

    expect(await services.imageFiles.listUris()).toEqual({});
  });

  it('retains the file of a block that is deleted elsewhere', async () => {
    const block = buildBlock('image');
    const { imageStore, receiveChanges } = await renderDay([block]);
    await act(() => imageStore.writeBytes('photo.jpg', new ArrayBuffer(1)));
    await selectBlockAction('Image', 'Edit');
    await receiveChanges({ tombstones: [createTombstone(block, new Date(NOW))] });

    await act(() => imageStore.deleteUnreferencedFiles());

    expect(imageStore.getUri('photo.jpg')).toBeDefined();
  });
});
