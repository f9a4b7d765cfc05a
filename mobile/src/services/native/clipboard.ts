import * as ExpoClipboard from 'expo-clipboard';
import { Platform } from 'react-native';

import type { Clipboard } from '../clipboard';

/** "Copy" in iOS's share sheet can store a link as a URL without any text. */
async function readText(): Promise<string> {
  if (Platform.OS === 'ios' && !(await ExpoClipboard.hasStringAsync())) {
    return (await ExpoClipboard.getUrlAsync()) ?? '';
  }
  return ExpoClipboard.getStringAsync();
}

export const clipboard: Clipboard = {
  async readContent() {
    // hasImageAsync does not show the system's paste prompt, so the user is asked once.
    if (await ExpoClipboard.hasImageAsync()) {
      const image = await ExpoClipboard.getImageAsync({ format: 'jpeg' });
      return image && { type: 'image', uri: image.data };
    }
    const text = await readText();
    return text.trim() === '' ? null : { type: 'text', text };
  },

  async writeText(text) {
    await ExpoClipboard.setStringAsync(text);
  },
};
