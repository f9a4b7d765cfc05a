import { useMutation } from '@tanstack/react-query';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Lock from 'lucide-react-native/icons/lock';
import Users from 'lucide-react-native/icons/users';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { Explanation } from '../../components/Explanation';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import { MAX_MEMBER_COUNT } from '../../domain/limits';
import type { Trip } from '../../domain/records';
import { useRequireSignIn } from '../../hooks/useAccount';
import { useRuntime } from '../../hooks/useRuntime';
import { shareTrip } from '../../sync/server/tripActions';
import { spacing } from '../../theme';
import { ShareHero } from './ShareHero';

const TERMS = [
  {
    icon: CloudUpload,
    title: "It moves to Daystack's server",
    message: 'Its days, blocks and images are stored there instead of in your iCloud.',
  },
  {
    icon: Users,
    title: 'Only people you invite see it',
    message: `Up to ${MAX_MEMBER_COUNT} members can edit, even offline. You can remove any of them.`,
  },
  {
    icon: Lock,
    title: 'Your other trips stay private',
    message: 'They stay on this device and in your iCloud.',
  },
];

/** Explains what sharing does to a private `trip`. Nothing is uploaded before the user agrees. */
export function ShareConsent({ trip }: { trip: Trip }) {
  const insets = useSafeAreaInsets();
  const runtime = useRuntime();
  const requireSignIn = useRequireSignIn();
  const share = useMutation({ mutationFn: () => shareTrip(runtime, trip.id) });

  async function signInAndShare(): Promise<void> {
    if (await requireSignIn({ reason: 'share' })) {
      share.mutate();
    }
  }

  return (
    <>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ShareHero trip={trip} title="Plan it together" />
        <RowGroup>
          {TERMS.map(term => (
            <Explanation key={term.title} {...term} style={styles.term} />
          ))}
        </RowGroup>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <RequestErrorNotice error={share.error} />
        <Text variant="secondary" color="textSecondary" align="center">
          Nothing is uploaded until you share.
        </Text>
        <Button
          label="Share this trip"
          size="large"
          isBusy={share.isPending}
          onPress={signInAndShare}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  term: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
