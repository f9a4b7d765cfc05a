import type { ForwardRefRenderFunction } from 'react';
import { Dimensions, StyleSheet, Text, TextInput, type TextProps } from 'react-native';

import { readPreviewSetting } from '../previewSettings';

// A browser has no system text size. Here the `fontScale` setting scales text as a phone does.

const fontScale = Number(readPreviewSetting('fontScale', '1'));

function scaleTextProps(props: TextProps): TextProps {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  const scale = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  const scaledStyle = {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
  };
  return { ...props, style: [style, scaledStyle] };
}

if (fontScale !== 1) {
  const getDimensions = Dimensions.get;
  Dimensions.get = name => Object.assign(getDimensions(name), { fontScale });
  // The first listener, so that the others receive the scaled dimensions.
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));

  for (const component of [Text, TextInput]) {
    const render: ForwardRefRenderFunction<unknown, TextProps> = Reflect.get(component, 'render');
    const renderScaled: typeof render = (props, ref) => render(scaleTextProps(props), ref);
    Reflect.set(component, 'render', renderScaled);
  }
}
