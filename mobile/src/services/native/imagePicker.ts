import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import type { ImagePicker } from '../imagePicker';

export const imagePicker: ImagePicker = {
  async pickImage(source) {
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
