import { useMutation } from '@tanstack/react-query';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '../../api/account';
import { hasErrorCode } from '../../api/apiError';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/FieldError';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Text } from '../../components/Text';
import { useRuntime } from '../../hooks/useRuntime';
import type { PendingSignIn } from '../../store/pendingSignIn';
import { spacing } from '../../theme';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { SIGN_IN_CODE_LENGTH } from './signInCode';
import { StepHeader } from './StepHeader';

interface CodeStepProps extends Pick<PendingSignIn, 'email' | 'codeSentAt'> {
  requestCode: (email: string) => Promise<void>;
  onSignedIn: (user: User) => void;
}

export function CodeStep({ email, codeSentAt, requestCode, onSignedIn }: CodeStepProps) {
  const { session } = useRuntime();
  const [code, setCode] = useState('');
  const verification = useMutation({
    mutationFn: (enteredCode: string) => session.signIn(email, enteredCode),
  });
  const resend = useMutation({ mutationFn: requestCode });
  const isRefused = hasErrorCode(verification.error, 'invalid_code');

  function verifyCode(enteredCode: string): void {
    resend.reset();
    verification.mutate(enteredCode, { onSuccess: onSignedIn });
  }

  function changeCode(enteredCode: string): void {
    if (verification.isPending) {
      return;
    }
    setCode(enteredCode);
    verification.reset();
    if (enteredCode.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(enteredCode);
    }
  }

  function resendCode(): void {
    changeCode('');
    resend.mutate(email);
  }

  return (
    <>
      <StepHeader icon={Mail} title="Check your email">
        We sent {resend.isSuccess ? 'a new' : 'an'} 8-digit code to{'\n'}
        <Text variant="bodyStrong">{email}</Text>
      </StepHeader>
      <View style={styles.group}>
        <CodeInput code={code} hasError={isRefused} onChange={changeCode} />
        <FieldError message={isRefused ? 'Code invalid or expired' : null} />
      </View>
      <RequestErrorNotice error={isRefused ? null : (verification.error ?? resend.error)} />
      <View style={styles.group}>
        <Button
          label="Sign in"
          size="large"
          isBusy={verification.isPending}
          isDisabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => verifyCode(code)}
        />
        <ResendButton codeSentAt={codeSentAt} isSending={resend.isPending} onPress={resendCode} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
