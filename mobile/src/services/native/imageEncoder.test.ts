import { ImageManipulator } from 'expo-image-manipulator';

import { createImageEncoder } from './imageEncoder';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width, height) {
  const image = {
    width,
    height,
    saveAsync: jest
      .fn()
      .mockResolvedValue({ uri: 'file:///cache/b.jpg', base64: '/9j/', width, height }),
    release: jest.fn(),
  };
  const context = {
    renderAsync: jest.fn().mockResolvedValue(image),
    resize: jest.fn(),
    release: jest.fn(),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { image, context };
}

function encodeImage(deleteFile = jest.fn()) {
  return createImageEncoder(deleteFile).encodeJpeg('file:///a.jpg', {
    maxEdgePixels: 2048,
    quality: 0.8,
  });
}

describe('encodeJpeg', () => {
  it.each([
    [4032, 3024, { width: 2048 }],
    [3024, 4032, { height: 2048 }],
  ])('reduces the long edge of %i×%i', async (width, height, expectedSize) => {
    const { context } = mockImage(width, height);

    await encodeImage();

    expect(context.resize).toHaveBeenCalledWith(expectedSize);
  });

  it('does not enlarge a small image', async () => {
    const { context } = mockImage(600, 400);

    await encodeImage();

    expect(context.resize).not.toHaveBeenCalled();
  });

  it('re-encodes a small image, whose bytes may be HEIC', async () => {
    const { image } = mockImage(600, 400);

    await encodeImage();

    expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  });

  it('deletes the copy in the cache directory', async () => {
    mockImage(600, 400);
    const deleteFile = jest.fn();

    await encodeImage(deleteFile);

    expect(deleteFile).toHaveBeenCalledWith('file:///cache/b.jpg');
  });

  it('releases the bitmap when saving fails', async () => {
    const { image } = mockImage(600, 400);
    image.saveAsync.mockRejectedValue(new Error('Disk full'));

    await expect(encodeImage()).rejects.toThrow('Disk full');

    expect(image.release).toHaveBeenCalled();
  });
});
