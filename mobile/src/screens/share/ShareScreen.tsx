import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MissingTrip } from '../../components/MissingTrip';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncNotices } from '../../components/sync';
import { Text } from '../../components/Text';
import type { TripDocument } from '../../domain/tripDocument';
import { useAccountId } from '../../hooks/useAccount';
import { useIsTripOwner } from '../../hooks/useIsTripOwner';
import { useLiveSync } from '../../hooks/useLiveSync';
import { useTripDocument } from '../../hooks/useTripDocument';
import type { ScreenProps } from '../../navigation/routes';
import { needsSignIn } from '../../sync/server/sharedTrips';
import { spacing } from '../../theme';
import { InviteSection } from './InviteSection';
import { LeaveTripButton } from './LeaveTripButton';
import { MemberList } from './MemberList';
import { ShareConsent } from './ShareConsent';
import { ShareHero } from './ShareHero';
import { UploadProgress } from './UploadProgress';

export function ShareScreen({ route }: ScreenProps<'Share'>) {
  const { tripId } = route.params;
  const document = useTripDocument(tripId);
  useLiveSync(tripId);

  if (!document || document.trip.deletedAt) {
    return <MissingTrip />;
  }
  return (
    <Screen>
      <ScreenHeader title="Share" subtitle={document.trip.title} />
      {document.trip.isShared ? (
        <SharedTripContent document={document} />
      ) : (
        <ShareConsent trip={document.trip} />
      )}
    </Screen>
  );
}

function SharedTripContent({ document }: { document: TripDocument }) {
  const tripId = document.trip.id;
  const isOwner = useIsTripOwner(tripId);
  const canSync = !needsSignIn(document, useAccountId());
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
      <SyncNotices tripId={tripId} />
      {canSync && isOwner && (
        <>
          <UploadProgress document={document} />
          <InviteSection document={document} />
        </>
      )}
      {!isOwner && <ShareHero trip={document.trip} title="You're in" />}
      <MemberList document={document} canRemoveMembers={canSync && isOwner} />
      {canSync && !isOwner && (
        <>
          <Text variant="secondary" color="textSecondary" style={styles.hint}>
            Every member can edit the plan. Only the owner can invite or remove people.
          </Text>
          <LeaveTripButton tripId={tripId} />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  hint: { paddingHorizontal: spacing.xs, marginBottom: spacing.md },
});
