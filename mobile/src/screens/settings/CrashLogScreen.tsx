import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../hooks/useRuntime';
import type { CrashLogEntry } from '../../store/crashLog';
import { spacing, useTheme } from '../../theme';
import { SettingsPage } from './SettingsPage';

const LOG_FILE = { fileName: 'Daystack crash log.json', mimeType: 'application/json' };
const COLLAPSED_LINE_COUNT = 3;

export function CrashLogScreen() {
  const { colors } = useTheme();
  const { crashLog, services } = useRuntime();
  const confirm = useConfirm();
  const [log, setLog] = useState<CrashLogEntry[] | 'loading' | 'unreadable'>('loading');
  const entries = Array.isArray(log) ? log : undefined;

  useEffect(() => {
    crashLog.listEntries().then(setLog, () => setLog('unreadable'));
  }, [crashLog]);

  function shareLog(): void {
    services.shareSheet
      .shareTextAsFile(JSON.stringify(entries, null, 2), LOG_FILE)
      .catch(() => showToast("The log couldn't be shared. Try again."));
  }

  async function clearLog(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Clear the crash log?',
      message: 'Your trips are not affected.',
      confirmLabel: 'Clear log',
    });
    if (isConfirmed) {
      await crashLog.clearEntries().then(
        () => setLog([]),
        () => showToast("The log couldn't be cleared. Try again."),
      );
    }
  }

  return (
    <SettingsPage
      title="Crash log"
      actions={
        Boolean(entries?.length) && (
          <>
            <IconButton icon={Share} label="Share crash log" onPress={shareLog} />
            <IconButton icon={Trash} label="Clear crash log" onPress={clearLog} />
          </>
        )
      }>
      {log === 'loading' && <ActivityIndicator aria-label="Loading" color={colors.accent} />}
      {log === 'unreadable' && (
        <EmptyState
          icon={TriangleAlert}
          tone="warning"
          title="The log couldn't be read"
          message="Clear it to start a new one.">
          <Button label="Clear crash log" size="large" onPress={clearLog} />
        </EmptyState>
      )}
      {entries?.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title="No crashes recorded"
          message="If something goes wrong, the details appear here. Only you can share them."
        />
      )}
      {entries?.map((entry, index) => (
        <CrashCard key={index} entry={entry} />
      ))}
    </SettingsPage>
  );
}

function CrashCard({ entry }: { entry: CrashLogEntry }) {
  const { formatter } = useRuntime();
  const [isExpanded, setIsExpanded] = useState(false);
  const lineCount = isExpanded ? undefined : COLLAPSED_LINE_COUNT;
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
      <Card style={styles.card}>
        <Text variant="label" color="accentText">
          {formatter.formatTimestamp(entry.occurredAt)}
        </Text>
        <Text variant="secondaryStrong" numberOfLines={lineCount}>
          {entry.message}
        </Text>
        {entry.stack ? (
          <Text variant="metadata" color="textSecondary" numberOfLines={lineCount}>
            {entry.stack}
          </Text>
        ) : null}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.lg },
});
