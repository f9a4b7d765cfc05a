import { Image } from 'expo-image';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { fitContainer, ResumableZoom, type SwipeDirection } from 'react-native-zoom-toolkit';

import type { Payload } from '../../domain/payloads';

const MAX_SCALE = 6;

interface ZoomableImageProps {
  uri: string;
  image: Payload<'image'>;
  onSwipeDown: () => void;
}

/** Fits the whole image on the screen. A pinch or a double tap zooms it. */
export function ZoomableImage({ uri, image, onSwipeDown }: ZoomableImageProps) {
  const size = fitContainer(image.width / image.height, useSafeAreaFrame());

  function handleSwipe(direction: SwipeDirection): void {
    'worklet';
    if (direction === 'down') {
      scheduleOnRN(onSwipeDown);
    }
  }

  return (
    <ResumableZoom extendGestures maxScale={MAX_SCALE} onSwipe={handleSwipe}>
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={image.caption ?? 'Full-screen photo'}
        cachePolicy="none"
        allowDownscaling={false}
        style={size}
      />
    </ResumableZoom>
  );
}
