import * as ExpoClipboard from 'expo-clipboard';

import type { Clipboard } from '../clipboard';

export const clipboard: Clipboard = {
  async readContent() {
    // hasImageAsync does not show the system's paste prompt, so the user is asked once.
    if (await ExpoClipboard.hasImageAsync()) {
      const image = await ExpoClipboard.getImageAsync({ format: 'jpeg' });
      return image && { type: 'image', uri: image.data };
    }
    const text = await ExpoClipboard.getStringAsync();
    return text.trim() === '' ? null : { type: 'text', text };
  },

  async writeText(text) {
    await ExpoClipboard.setStringAsync(text);
  },
};
