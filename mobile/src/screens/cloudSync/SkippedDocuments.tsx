import FileX from 'lucide-react-native/icons/file-x';
import { useStore } from 'zustand';

import { useConfirm } from '../../components/Dialog';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { showToast } from '../../components/Toast';
import type { UnreadableReason } from '../../domain/documentParsing';
import { useRuntime } from '../../hooks/useRuntime';
import type { SkippedDocument } from '../../sync/icloud/cloudStatus';
import { SettingsSection } from '../settings/SettingsSection';

const SKIP_EXPLANATIONS: Record<UnreadableReason, string> = {
  damaged: 'A copy in iCloud is damaged. Nothing here was changed.',
  newerFormat: 'Saved by a newer Daystack. Update the app to see it.',
};

export function SkippedDocuments({ skippedDocuments }: { skippedDocuments: SkippedDocument[] }) {
  const { cloudSync, tripStore } = useRuntime();
  const { documents } = useStore(tripStore.state);
  const confirm = useConfirm();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete the damaged copies?',
      message:
        'They are removed from iCloud only. A device that still has the trip will upload it again.',
      confirmLabel: 'Delete',
    });
    if (isConfirmed) {
      await cloudSync
        .deleteDamagedDocuments()
        .catch(() => showToast("The copies couldn't be deleted. Try again later."));
    }
  }

  return (
    <SettingsSection title="Skipped">
      <RowGroup>
        {skippedDocuments.map(({ path, tripId, reason }) => (
          <Row
            key={path}
            title={documents[tripId]?.trip.title ?? 'A trip from another device'}
            subtitle={SKIP_EXPLANATIONS[reason]}
            leading={<IconTile icon={FileX} tone="warning" />}
          />
        ))}
        {skippedDocuments.some(({ reason }) => reason === 'damaged') && (
          <Row
            title="Delete damaged copies"
            titleColor="danger"
            trailing={null}
            onPress={confirmDeletion}
          />
        )}
      </RowGroup>
    </SettingsSection>
  );
}
