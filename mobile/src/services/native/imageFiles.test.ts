import { moveFile, readdir, writeFile } from '@dr.pogodin/react-native-fs';

import { imageFiles } from './imageFiles';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/new container/Documents',
  TemporaryDirectoryPath: '/new container/tmp',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readdir: jest.fn(),
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('imageFiles', () => {
  it('finds a stored file name in the current documents directory', async () => {
    readdir.mockResolvedValue(['photo.jpg']);

    expect(await imageFiles.listUris()).toEqual({
      'photo.jpg': 'file:///new%20container/Documents/images/photo.jpg',
    });
  });

  it('leaves no file in the directory after a failed write', async () => {
    writeFile.mockRejectedValue(new Error('Disk full'));

    await expect(imageFiles.writeBytes('photo.jpg', new ArrayBuffer(4))).rejects.toThrow(
      'Disk full',
    );

    expect(moveFile).not.toHaveBeenCalled();
  });
});
