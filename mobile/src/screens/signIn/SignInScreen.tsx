import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { User } from '../../api/account';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import type { Timestamp } from '../../domain/timestamps';
import { useRuntime } from '../../hooks/useRuntime';
import { type ScreenProps, useAppNavigation } from '../../navigation/routes';
import type { AppRuntime } from '../../runtime/appRuntime';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { NameStep } from './NameStep';

type Step =
  | { name: 'email'; email: string }
  | { name: 'code'; email: string; codeSentAt: Timestamp }
  | { name: 'displayName' };

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const { reason, inviteCode } = route.params;
  const navigation = useAppNavigation();
  const runtime = useRuntime();
  const { session, pendingSignInStore, services } = runtime;
  const [step, setStep] = useState(() => getInitialStep(runtime));

  useEffect(() => {
    pendingSignInStore.setState({
      pendingSignIn:
        step.name === 'code'
          ? { email: step.email, codeSentAt: step.codeSentAt, inviteCode }
          : null,
    });
    return navigation.addListener('beforeRemove', () =>
      pendingSignInStore.setState({ pendingSignIn: null }),
    );
  }, [inviteCode, navigation, pendingSignInStore, step]);

  async function requestCode(email: string): Promise<void> {
    await session.requestCode(email);
    setStep({ name: 'code', email, codeSentAt: services.getNow().toISOString() });
  }

  function finishVerification({ displayName }: User): void {
    if (!displayName) {
      setStep({ name: 'displayName' });
    } else if (navigation.isFocused()) {
      Keyboard.dismiss();
      navigation.goBack();
    }
  }

  const backButton =
    step.name === 'code' ? (
      <IconButton
        icon={ChevronLeft}
        label="Change email"
        tone="muted"
        onPress={() => setStep({ name: 'email', email: step.email })}
      />
    ) : undefined;

  return (
    <Sheet leading={backButton}>
      {step.name === 'email' && (
        <EmailStep reason={reason} initialEmail={step.email} requestCode={requestCode} />
      )}
      {step.name === 'code' && (
        <CodeStep
          email={step.email}
          codeSentAt={step.codeSentAt}
          requestCode={requestCode}
          onSignedIn={finishVerification}
        />
      )}
      {step.name === 'displayName' && <NameStep />}
    </Sheet>
  );
}

function getInitialStep({ session, pendingSignInStore }: AppRuntime): Step {
  const { status, user } = session.state.getState();
  if (status === 'signedIn') {
    return { name: 'displayName' };
  }
  const { pendingSignIn } = pendingSignInStore.getState();
  return pendingSignIn
    ? { name: 'code', ...pendingSignIn }
    : { name: 'email', email: user?.email ?? '' };
}
