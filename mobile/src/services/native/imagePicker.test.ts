import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

describe.each([
  ['library', jest.mocked(launchImageLibrary)],
  ['camera', jest.mocked(launchCamera)],
] as const)('imagePicker with the source %s', (source, launchPicker) => {
  it('returns the URI of the photo', async () => {
    launchPicker.mockResolvedValueOnce({ assets: [{ uri: 'file:///tmp/a.jpg' }] });

    expect(await imagePicker.pickImage(source)).toEqual({
      status: 'picked',
      uri: 'file:///tmp/a.jpg',
    });
  });

  it.each([
    [{ didCancel: true }, 'cancelled'],
    [{ errorCode: 'permission' }, 'permissionDenied'],
    [{ errorCode: 'camera_unavailable' }, 'cameraUnavailable'],
  ] as const)('maps the response %j to %s', async (response, status) => {
    launchPicker.mockResolvedValueOnce(response);

    expect(await imagePicker.pickImage(source)).toEqual({ status });
  });

  it('rejects with the message of any other error', async () => {
    launchPicker.mockResolvedValueOnce({ errorCode: 'others', errorMessage: 'Disk full' });

    await expect(imagePicker.pickImage(source)).rejects.toThrow('Disk full');
  });

  it('rejects a response without an asset', async () => {
    launchPicker.mockResolvedValueOnce({ assets: [] });

    await expect(imagePicker.pickImage(source)).rejects.toThrow('no asset');
  });
});
