import { Linking } from 'react-native';

import type { LinkOpener } from '../linkOpener';

/** Linking reports "no app can do this" by rejecting. */
function reportSuccess(request: Promise<unknown>): Promise<boolean> {
  return request.then(
    () => true,
    () => false,
  );
}

export const linkOpener: LinkOpener = {
  openUrl: url => reportSuccess(Linking.openURL(url)),

  async startCall(callUrl) {
    if (!(await Linking.canOpenURL(callUrl))) {
      return false;
    }
    // iOS rejects when the user cancels its "Call" prompt, which is not a failure.
    await reportSuccess(Linking.openURL(callUrl));
    return true;
  },

  openSettings: () => reportSuccess(Linking.openSettings()),
};
