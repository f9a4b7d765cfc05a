import { buildBlock } from '../../../test/builders';
import { loadTestRuntime } from '../../../test/loadTestRuntime';
import { buildOneDayOutline } from '../../../test/outlineBuilders';
import { createPdf } from './createPdf';

/** Stores `imageCount` images, and returns a function that exports a day which shows them. */
async function prepareExport(imageCount) {
  const runtime = await loadTestRuntime();
  const fileNames = Array.from({ length: imageCount }, (_, index) => `${index}.jpg`);
  await Promise.all(fileNames.map(name => runtime.imageStore.writeBytes(name, new ArrayBuffer(1))));
  const blocks = fileNames.map(localUri => buildBlock('image', { payload: { localUri } }));
  const controller = new AbortController();
  const options = { signal: controller.signal, onProgress: jest.fn() };
  return {
    controller,
    onProgress: options.onProgress,
    encodeJpeg: runtime.services.imageEncoder.encodeJpeg,
    renderPdf: runtime.services.pdfRenderer.renderPdf,
    runExport: (dayBlocks = blocks) => createPdf(buildOneDayOutline(dayBlocks), runtime, options),
  };
}

describe('createPdf', () => {
  it('returns the rendered file', async () => {
    const { runExport } = await prepareExport(0);

    expect(await runExport()).toEqual({
      uri: 'file:///cache/export.pdf',
      fileName: 'Lisbon.pdf',
      mimeType: 'application/pdf',
    });
  });

  it('embeds a downscaled image as a data URI', async () => {
    const { runExport, renderPdf } = await prepareExport(1);

    await runExport();

    expect(renderPdf.mock.lastCall[0].html).toContain('src="data:image/jpeg;base64,/9j/2Q=="');
  });

  it.each([
    [1, 1600],
    [50, 1131],
    [400, 400],
  ])('limits each of %d images to %d pixels', async (imageCount, maxEdgePixels) => {
    const { runExport, encodeJpeg } = await prepareExport(imageCount);

    await runExport();

    expect(encodeJpeg.mock.lastCall[1]).toMatchObject({ maxEdgePixels });
  });

  it('encodes one image at a time', async () => {
    const { runExport, encodeJpeg } = await prepareExport(3);
    encodeJpeg.mockReturnValue(new Promise(() => {}));

    runExport();
    await new Promise(setImmediate);

    expect(encodeJpeg).toHaveBeenCalledTimes(1);
  });

  it('encodes a pinned image once', async () => {
    const { runExport, encodeJpeg } = await prepareExport(1);

    await runExport([buildBlock('image', { pinned: true, payload: { localUri: '0.jpg' } })]);

    expect(encodeJpeg).toHaveBeenCalledTimes(1);
  });

  it('reports progress after each image', async () => {
    const { runExport, onProgress } = await prepareExport(2);

    await runExport();

    expect(onProgress.mock.calls.flat()).toEqual([
      { encodedImageCount: 0, imageCount: 2 },
      { encodedImageCount: 1, imageCount: 2 },
      { encodedImageCount: 2, imageCount: 2 },
    ]);
  });

  it('prints a placeholder for an image that has not downloaded', async () => {
    const { runExport, renderPdf } = await prepareExport(0);

    await runExport([buildBlock('image')]);

    expect(renderPdf.mock.lastCall[0].html).toContain('Image not available');
  });

  it('prints a placeholder for an undecodable image', async () => {
    const { runExport, encodeJpeg, renderPdf } = await prepareExport(1);
    encodeJpeg.mockRejectedValue(new Error('Invalid JPEG'));

    await runExport();

    expect(renderPdf.mock.lastCall[0].html).toContain('Image not available');
  });

  it('stops after the current image when it is aborted', async () => {
    const { runExport, controller, encodeJpeg, renderPdf } = await prepareExport(3);

    const result = runExport();
    controller.abort();

    expect(await result).toBeNull();
    expect(encodeJpeg).toHaveBeenCalledTimes(1);
    expect(renderPdf).not.toHaveBeenCalled();
  });
});
