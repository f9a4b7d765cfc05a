import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';

import type { Invite } from '../../api/invites';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/Dialog';
import { showRequestError } from '../../components/RequestErrorNotice';
import { Text } from '../../components/Text';
import { showToast } from '../../components/Toast';
import { formatInviteCode } from '../../domain/inviteCodes';
import type { Trip } from '../../domain/records';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useRuntime';
import { fonts, spacing } from '../../theme';
import { formatInviteExpiry, formatInviteMessage } from './inviteText';
import { useRevokeInvite } from './shareRequests';

interface InviteCardProps {
  trip: Trip;
  invite: Invite;
}

export function InviteCard({ trip, invite }: InviteCardProps) {
  const { clipboard, shareSheet } = useServices();
  const now = useNow();
  const confirm = useConfirm();
  const revocation = useRevokeInvite(trip.id, invite.code);
  const formattedCode = formatInviteCode(invite.code);

  async function sendLink(): Promise<void> {
    try {
      await shareSheet.shareText(formatInviteMessage(invite, trip.title));
    } catch {
      showToast("The share sheet couldn't be opened. Copy the code instead.");
    }
  }

  async function copyCode(): Promise<void> {
    await clipboard.writeText(formattedCode);
    showToast('Invite code copied');
  }

  async function revokeInvite(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Revoke ${formattedCode}?`,
      message: 'This code and its link will stop working. People who have already joined stay.',
      confirmLabel: 'Revoke invite',
    });
    if (isConfirmed) {
      revocation.mutate(undefined, { onError: showRequestError });
    }
  }

  return (
    <Card style={styles.card}>
      <Text variant="label" color="accentText" align="center">
        invite code
      </Text>
      <Text selectable align="center" maxFontSizeMultiplier={1.2} style={styles.code}>
        {formattedCode}
      </Text>
      <Text variant="secondary" color="textSecondary" align="center">
        Anyone with this code can edit the trip.{'\n'}
        {formatInviteExpiry(invite, now)}
      </Text>
      <View style={styles.actions}>
        <Button label="Send link" icon={Share} onPress={sendLink} style={styles.action} />
        <Button label="Copy" icon={Copy} tone="accent" onPress={copyCode} style={styles.action} />
        <Button
          label="Revoke"
          tone="danger"
          isBusy={revocation.isPending}
          onPress={revokeInvite}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: 20 },
  code: { fontFamily: fonts.monoMedium, fontSize: 34, lineHeight: 42, letterSpacing: 3 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
