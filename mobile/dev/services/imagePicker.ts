import type { ImagePicker } from '../../src/services/imagePicker';

/** The photo library is a file input. Like a simulator, the preview has no camera. */
export const imagePicker: ImagePicker = {
  async pickImage(source) {
    if (source === 'camera') {
      return { status: 'cameraUnavailable' };
    }
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    await new Promise(resolve => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? { status: 'picked', uri: URL.createObjectURL(file) } : { status: 'cancelled' };
  },
};
