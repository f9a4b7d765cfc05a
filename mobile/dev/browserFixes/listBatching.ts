import { InteractionManager } from 'react-native';

// On a phone, a list renders its next rows on a timer. react-native-web waits for an idle period,
// which Chromium can withhold indefinitely after a scroll. With a deadline, it uses a timer too.

const FRAME_MS = 16;

InteractionManager.setDeadline(FRAME_MS);
