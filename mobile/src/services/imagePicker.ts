export type ImageSource = 'library' | 'camera';

export type ImagePickerResult =
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' | 'permissionDenied' | 'cameraUnavailable' };

export interface ImagePicker {
  /**
   * Lets the user choose or take one photo. Its `uri` is a temporary file in any image format.
   *
   * @throws Error if the system cannot deliver the photo.
   */
  pickImage(source: ImageSource): Promise<ImagePickerResult>;
}
