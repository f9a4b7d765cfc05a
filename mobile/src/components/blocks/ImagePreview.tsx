import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clamp } from 'react-native-reanimated';

import { createThemedStyles, radii } from '../../theme';

/** A taller or wider image is cropped here, and is whole in the full-screen viewer. */
const MIN_ASPECT_RATIO = 0.9;
const MAX_ASPECT_RATIO = 2;

interface ImagePreviewProps {
  uri: string;
  size: { width: number; height: number };
  /** Drawn over the image. */
  children?: ReactNode;
}

export function ImagePreview({ uri, size, children }: ImagePreviewProps) {
  const styles = useStyles();
  const aspectRatio = clamp(size.width / size.height, MIN_ASPECT_RATIO, MAX_ASPECT_RATIO);
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {/* A disk cache would keep a copy of the image after its block is deleted. */}
      <Image
        source={{ uri }}
        accessibilityLabel="Photo"
        cachePolicy="memory"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: { overflow: 'hidden', borderRadius: radii.input, backgroundColor: colors.surfaceMuted },
}));
