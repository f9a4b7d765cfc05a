import type { LinkOpener } from '../../src/services/linkOpener';

export const linkOpener: LinkOpener = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
    return true;
  },
  startCall: async () => false,
  openSettings: async () => false,
};
