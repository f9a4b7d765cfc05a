import Clock from 'lucide-react-native/icons/clock';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { createThemedStyles, radii, spacing } from '../../theme';

const ILLUSTRATION_CARDS = [
  { icon: Clock, caption: '09:30', title: 'Tram to the castle', rotate: '-3deg' },
  { icon: MapPin, caption: 'location', title: 'Sunset viewpoint', rotate: '2deg' },
  { icon: ListChecks, caption: 'checklist', title: 'What to pack', rotate: '-1.5deg' },
];

/** In a shorter window, the full illustration would push the button under the tab bar. */
const MIN_FULL_WINDOW_HEIGHT = 700;

export function NoTrips() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={<BlockStackIllustration />}
      title="No trips yet"
      message={'Plan each day from simple blocks.\nNo account needed.'}>
      <Button
        label="New trip"
        icon={Plus}
        size="large"
        onPress={() => navigation.navigate('NewTrip')}
      />
    </EmptyState>
  );
}

function BlockStackIllustration() {
  const styles = useStyles();
  const isCompact = useWindowDimensions().height < MIN_FULL_WINDOW_HEIGHT;
  const cards = isCompact ? ILLUSTRATION_CARDS.slice(0, 2) : ILLUSTRATION_CARDS;
  return (
    <View aria-hidden style={styles.illustration}>
      {cards.map(({ icon, caption, title, rotate }) => (
        <Card key={title} style={[styles.card, { transform: [{ rotate }] }]}>
          <IconTile icon={icon} />
          <View>
            <Text variant="label" color="textSecondary" allowFontScaling={false}>
              {caption}
            </Text>
            <Text variant="secondaryStrong" allowFontScaling={false}>
              {title}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  illustration: {
    gap: 9,
    width: 262,
    padding: 18,
    borderRadius: radii.sheet,
    backgroundColor: colors.accentSubtle,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 11,
    borderRadius: radii.input,
  },
}));
