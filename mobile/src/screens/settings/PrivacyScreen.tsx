import Bug from 'lucide-react-native/icons/bug';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet } from 'react-native';

import { Explanation } from '../../components/Explanation';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme';
import { SettingsPage } from './SettingsPage';

const TOPICS = [
  {
    icon: EyeOff,
    title: 'No tracking',
    message: 'Daystack has no analytics, no advertising and no advertising IDs.',
  },
  {
    icon: Smartphone,
    title: 'What stays with you',
    message:
      "Private trips stay on this device and in your own iCloud. They are never sent to Daystack's server. Searching trips and places works on the device.",
  },
  {
    icon: Users,
    title: 'What a shared trip sends',
    message:
      "Signing in sends your email address and name to Daystack's server. A trip that you share is stored there for its members: its days, blocks and images, who edited them and when, and a random ID of the editing device. Deleting your account erases your details and the shared trips that you own.",
  },
  {
    icon: MapIcon,
    title: 'What the map provider sees',
    message:
      'To draw a map, the provider gets your IP address and the area on screen, for private trips too. It never gets your name, your searches or the text of your plans.',
  },
  {
    icon: LocateFixed,
    title: 'Only when you ask',
    message:
      'Your location is read when you tap “Use my location”, and the clipboard when you tap “Paste”. Photos lose their location data before they are saved.',
  },
];

export function PrivacyScreen() {
  const navigation = useAppNavigation();
  return (
    <SettingsPage title="Privacy">
      <RowGroup>
        {TOPICS.map(topic => (
          <Explanation key={topic.title} {...topic} style={styles.topic} />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          title="Crash log"
          subtitle="Stays on this device"
          leading={<IconTile icon={Bug} />}
          onPress={() => navigation.navigate('CrashLog')}
        />
      </RowGroup>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  topic: { padding: spacing.lg },
});
