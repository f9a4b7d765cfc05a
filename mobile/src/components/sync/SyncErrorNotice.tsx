import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useRuntime } from '../../hooks/useRuntime';
import { Notice } from '../Notice';
import { showToast } from '../Toast';

interface SyncErrorNoticeProps {
  tripId: string;
  /** Why the last sync pass failed. */
  reason: string;
}

export function SyncErrorNotice({ tripId, reason }: SyncErrorNoticeProps) {
  const { serverSync } = useRuntime();
  const retry = useMutation({
    mutationFn: () => serverSync.syncTrip(tripId),
    onError: () => showToast('Still not synced. Daystack will keep trying.'),
  });
  return (
    <Notice
      icon={CloudOff}
      message={`Your changes are saved on this device. ${reason}`}
      actions={[{ label: retry.isPending ? 'Trying…' : 'Try again', onPress: retry.mutate }]}
    />
  );
}
