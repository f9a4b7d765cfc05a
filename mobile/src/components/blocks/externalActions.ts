import { buildCallUrl } from '../../domain/phoneNumbers';
import type { LinkOpener } from '../../services/linkOpener';
import { showToast } from '../Toast';

export async function openInBrowser(linkOpener: LinkOpener, url: string): Promise<void> {
  if (!(await linkOpener.openUrl(url))) {
    showToast("This link couldn't be opened");
  }
}

export async function callNumber(linkOpener: LinkOpener, number: string): Promise<void> {
  if (!(await linkOpener.startCall(buildCallUrl(number)))) {
    showToast("Calling isn't available on this device");
  }
}
