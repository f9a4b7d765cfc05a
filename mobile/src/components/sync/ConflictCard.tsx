import GitCompare from 'lucide-react-native/icons/git-compare';
import { StyleSheet, View } from 'react-native';

import { formatBlockTitle } from '../../domain/blockDescriptions';
import { restoreBlockAsCopy } from '../../domain/edits/blockEdits';
import type { Block } from '../../domain/records';
import { removeConflict } from '../../domain/syncState';
import { findBlock, type TripDocument } from '../../domain/tripDocument';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { useTripEditor } from '../../hooks/useTripEditor';
import { radii, spacing, useTheme } from '../../theme';
import { Button } from '../Button';
import { useConfirm } from '../Dialog';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { showToast } from '../Toast';
import { VersionPreview } from './VersionPreview';

interface ConflictCardProps {
  document: TripDocument;
  /** This device's version of a block, which lost to a concurrent edit or deletion. */
  version: Block;
}

export function ConflictCard({ document, version }: ConflictCardProps) {
  const { colors } = useTheme();
  const { tripStore } = useRuntime();
  const editTrip = useTripEditor(document.trip.id);
  const confirm = useConfirm();
  const message = describeConflict(document, version);
  useAnnouncement(message);

  function removeVersion(): void {
    tripStore.updateDocument(document.trip.id, current => removeConflict(current, version));
  }

  function restoreVersion(): void {
    if (editTrip(restoreBlockAsCopy(version))) {
      removeVersion();
      showToast('Your version was restored as a copy');
    }
  }

  async function discardVersion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Discard your version?',
      message: `Your version of “${formatBlockTitle(version)}” will be gone for good.`,
      confirmLabel: 'Discard my version',
    });
    if (isConfirmed) {
      removeVersion();
    }
  }

  return (
    <View role="alert" style={[styles.card, { backgroundColor: colors.warningSubtle }]}>
      <View style={styles.header}>
        <Icon icon={GitCompare} color="warning" size={18} />
        <Text variant="secondaryStrong" color="warning" style={styles.message}>
          {message}
        </Text>
      </View>
      <VersionPreview document={document} version={version} />
      <View style={styles.actions}>
        <Button label="Restore as a copy" onPress={restoreVersion} style={styles.action} />
        <Button label="Discard" tone="surface" onPress={discardVersion} style={styles.action} />
      </View>
    </View>
  );
}

function describeConflict(document: TripDocument, version: Block): string {
  const current = findBlock(document, version.id);
  const isByOtherMember = document.trip.isShared && current?.updatedBy !== document.sync.accountId;
  const change = current ? 'changed' : 'deleted';
  return `This block was ${change} ${isByOtherMember ? 'by another member' : 'on another device'}`;
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md, borderRadius: radii.card },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingBottom: 0,
  },
  message: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
