import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { Timestamp } from '../../domain/timestamps';
import { useServices } from '../../hooks/useRuntime';
import { MIN_TOUCH_SIZE } from '../../theme';

const RESEND_DELAY_SECONDS = 30;

interface ResendButtonProps {
  codeSentAt: Timestamp;
  isSending: boolean;
  onPress: () => void;
}

/** Counts by the clock, since timers stop while the user is in the mail app. */
export function ResendButton({ codeSentAt, isSending, onPress }: ResendButtonProps) {
  const { getNow } = useServices();
  const [now, setNow] = useState(getNow);
  const remainingSeconds = RESEND_DELAY_SECONDS - Math.max(0, differenceInSeconds(now, codeSentAt));
  const isCounting = remainingSeconds > 0;

  useEffect(() => {
    if (isCounting) {
      const timer = setInterval(() => setNow(getNow()), 1000);
      return () => clearInterval(timer);
    }
  }, [getNow, isCounting]);

  if (!isCounting && !isSending) {
    return <TextButton label="Send a new code" onPress={onPress} />;
  }
  return (
    <View style={styles.status}>
      <Text variant="secondary" color="textSecondary" align="center" style={styles.countdown}>
        {isSending
          ? 'Sending a new code…'
          : `Send a new code in 0:${String(remainingSeconds).padStart(2, '0')}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  countdown: { fontVariant: ['tabular-nums'] },
});
