import { Button } from '../../components/Button';
import { useConfirm } from '../../components/Dialog';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useRuntime } from '../../hooks/useRuntime';
import type { CloudStatus } from '../../sync/icloud/cloudStatus';

interface StatusActionProps {
  status: Exclude<CloudStatus, 'unsupported'>;
}

/** The button for what the user can do next. */
export function StatusAction({ status }: StatusActionProps) {
  const { cloudSync } = useRuntime();
  const { openSystemSettings } = useExternalApps();
  const confirm = useConfirm();

  async function confirmAccountChange(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Copy your trips to this iCloud account?',
      message:
        'All private trips on this device, with their images, will appear on every device that uses the account.',
      confirmLabel: 'Copy trips',
      tone: 'primary',
    });
    if (isConfirmed) {
      await cloudSync.acceptAccountChange();
    }
  }

  switch (status) {
    case 'upToDate':
    case 'syncing':
      return (
        <Button
          label="Sync now"
          tone="accent"
          isBusy={status === 'syncing'}
          onPress={cloudSync.requestSync}
        />
      );
    case 'failed':
      return <Button label="Try again" onPress={cloudSync.requestSync} />;
    case 'storageFull':
    case 'signedOut':
      return <Button label="Open Settings" onPress={openSystemSettings} />;
    case 'accountChanged':
      return <Button label="Copy trips to this account" onPress={confirmAccountChange} />;
    case 'offline':
      return null;
  }
}
