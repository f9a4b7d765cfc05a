import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { ImagePicker } from '../imagePicker';

/** The picker does not check this, and shows a black viewfinder. Android needs no permission. */
async function requestCameraAccess(): Promise<boolean> {
  return Platform.OS !== 'ios' || (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}

export const imagePicker: ImagePicker = {
  async pickImage(source) {
    if (source === 'camera' && !(await requestCameraAccess())) {
      return { status: 'permissionDenied' };
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    // Without `includeExtra`, the system picker needs no access to the photo library.
    const { didCancel, errorCode, errorMessage, assets } = await launchPicker({
      mediaType: 'photo',
    });
    if (didCancel) {
      return { status: 'cancelled' };
    }
    if (errorCode === 'permission') {
      return { status: 'permissionDenied' };
    }
    if (errorCode === 'camera_unavailable') {
      return { status: 'cameraUnavailable' };
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      throw new Error(
        `Image source ${source} returned no uri: ${errorMessage ?? errorCode ?? 'no asset'}`,
      );
    }
    return { status: 'picked', uri };
  },
};
