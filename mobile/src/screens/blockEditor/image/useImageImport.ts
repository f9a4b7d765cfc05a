import { useEffect, useState } from 'react';

import { LimitError } from '../../../domain/limits';
import { useRuntime } from '../../../hooks/useRuntime';
import type { ImagePickerResult } from '../../../services/imagePicker';
import { type StoredImage, storeImage } from './storeImage';

type ImportState =
  | { status: 'idle' | 'importing' | 'cancelled' | 'permissionDenied' | 'cameraUnavailable' }
  | { status: 'failed'; message: string };

interface ImageImport {
  state: ImportState;
  /** Stores the image that `selection` resolves to, and passes it to `onImported`. */
  importImage: (selection: ImagePickerResult | Promise<ImagePickerResult>) => Promise<void>;
}

/** Imports images for an editor. Their files are retained until the editor closes. */
export function useImageImport(onImported: (image: StoredImage) => void): ImageImport {
  const runtime = useRuntime();
  const [state, setState] = useState<ImportState>({ status: 'idle' });
  const [releaseFunctions] = useState<(() => void)[]>([]);

  useEffect(() => () => releaseFunctions.forEach(releaseFile => releaseFile()), [releaseFunctions]);

  const importImage: ImageImport['importImage'] = async selection => {
    setState({ status: 'importing' });
    try {
      const result = await selection;
      if (result.status !== 'picked') {
        setState(result);
        return;
      }
      const fileName = `${runtime.services.createId()}.jpg`;
      releaseFunctions.push(runtime.imageStore.retainFile(fileName));
      onImported(await storeImage(runtime, result.uri, fileName));
      setState({ status: 'idle' });
    } catch (error) {
      if (error instanceof LimitError) {
        setState({ status: 'failed', message: error.message });
        return;
      }
      setState({
        status: 'failed',
        message: "This image couldn't be added. It may be damaged, or storage may be full.",
      });
      await runtime.crashLog.recordError(error);
    }
  };

  return { state, importImage };
}
