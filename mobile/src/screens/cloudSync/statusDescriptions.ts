import type { LucideIcon } from 'lucide-react-native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudSync from 'lucide-react-native/icons/cloud-sync';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { CloudStatus } from '../../sync/icloud/cloudStatus';
import type { Tone } from '../../theme';

interface StatusDescription {
  icon: LucideIcon;
  tone: Tone;
  badge: string;
  /** The Settings row's subtitle. Without one, the row shows the time of the last sync. */
  summary?: string;
  title: string;
  message: string;
}

export const STATUS_DESCRIPTIONS: Record<CloudStatus, StatusDescription> = {
  upToDate: {
    icon: CloudCheck,
    tone: 'accent',
    badge: 'Up to date',
    title: 'Up to date',
    message: 'Every change to your private trips is in iCloud, ready for your other devices.',
  },
  syncing: {
    icon: CloudSync,
    tone: 'neutral',
    badge: 'Syncing',
    title: 'Syncing',
    message: 'iCloud is transferring the latest changes. You can keep planning meanwhile.',
  },
  offline: {
    icon: WifiOff,
    tone: 'neutral',
    badge: 'Offline',
    summary: 'Waiting for a network',
    title: 'Waiting for a network',
    message: "Your changes are saved on this device and will sync as soon as you're back online.",
  },
  storageFull: {
    icon: CloudAlert,
    tone: 'warning',
    badge: 'Full',
    summary: 'iCloud storage is full',
    title: 'iCloud storage is full',
    message:
      'Your latest changes are on this device only. In Settings, tap your name, then iCloud, and free up some space. Syncing then carries on by itself.',
  },
  failed: {
    icon: CloudAlert,
    tone: 'warning',
    badge: 'Not synced',
    summary: 'Trying again soon',
    title: "Couldn't finish syncing",
    message: 'Your trips are still on this device. Daystack will try again by itself.',
  },
  signedOut: {
    icon: CloudOff,
    tone: 'neutral',
    badge: 'Unavailable',
    summary: 'Your trips stay on this device',
    title: 'iCloud is unavailable',
    message:
      'Your trips stay on this device. To sync them, sign in to iCloud in Settings and turn on iCloud Drive for Daystack.',
  },
  unsupported: {
    icon: CloudOff,
    tone: 'neutral',
    badge: 'Unavailable',
    summary: 'Your trips stay on this device',
    title: 'This device has no iCloud',
    message:
      'Your trips stay on this device. To have a trip elsewhere too, share it or export it as a PDF.',
  },
  accountChanged: {
    icon: CloudAlert,
    tone: 'warning',
    badge: 'Paused',
    summary: 'iCloud account changed',
    title: 'iCloud account changed',
    message:
      'Syncing is paused, and your trips stay on this device. Copy them to the new account, or sign back in to the previous one.',
  },
};
