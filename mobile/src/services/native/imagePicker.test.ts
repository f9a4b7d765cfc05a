import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { imagePicker } from './imagePicker';

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

describe('camera access', () => {
  it('does not open the camera after a refusal', async () => {
    request.mockResolvedValueOnce('blocked');

    expect(await imagePicker.pickImage('camera')).toEqual({ status: 'permissionDenied' });
    expect(launchCamera).not.toHaveBeenCalled();
  });

  it('is not requested for the photo library', async () => {
    launchImageLibrary.mockResolvedValueOnce({ didCancel: true });

    await imagePicker.pickImage('library');

    expect(request).not.toHaveBeenCalled();
  });
});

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
