import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { InvitePreview } from '../../api/invites';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { CoverEmoji } from '../../components/TripCover';
import { formatCount, joinMetadata } from '../../domain/formatting';
import { getTripDateRange } from '../../domain/records';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRuntime } from '../../hooks/useRuntime';
import { radii, spacing, type Tone, useTheme } from '../../theme';

export function TripPreviewCard({ preview }: { preview: InvitePreview }) {
  const { colors } = useTheme();
  const { formatter } = useRuntime();
  const range = getTripDateRange(preview);
  useAnnouncement(preview.tripTitle);
  return (
    <View style={[styles.card, { backgroundColor: colors.coverBlue }]}>
      <CoverEmoji emoji={preview.coverEmoji} size={56} />
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {preview.tripTitle}
      </Text>
      <Text variant="metadata" color="textSecondary" align="center">
        {joinMetadata(
          range && formatter.formatDateRange(range),
          formatCount(preview.memberCount, 'member'),
        )}
      </Text>
    </View>
  );
}

export interface InviteMessage {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
}

export function InviteMessageCard({ icon, tone, title, message }: InviteMessage) {
  useAnnouncement(title);
  return (
    <Card isMuted style={styles.card}>
      <IconTile icon={icon} tone={tone} size={48} />
      <Text role="heading" variant="section" align="center" style={styles.title}>
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        {message}
      </Text>
    </Card>
  );
}

export function InviteLoadingCard() {
  const { colors } = useTheme();
  return (
    <Card isMuted style={styles.card}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="secondary" color="textSecondary" style={styles.title}>
        Looking for the trip…
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // One height for every state, so that the sheet does not jump.
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: 172,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
  },
  text: { alignSelf: 'stretch' },
  title: { marginTop: spacing.sm },
});
