import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { LucideIcon } from 'lucide-react-native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Ticket from 'lucide-react-native/icons/ticket';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { RequestErrorNotice } from '../../components/RequestErrorNotice';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { INVISIBLE_CHARACTERS } from '../../domain/text';
import type { SignInParams } from '../../navigation/routes';
import { StepHeader } from './StepHeader';

const INTRODUCTIONS: Record<
  SignInParams['reason'],
  { icon: LucideIcon; title: string; message: string }
> = {
  share: {
    icon: UserPlus,
    title: 'Sign in to share',
    message: 'An account makes you the owner of this trip, so you decide who can join.',
  },
  join: {
    icon: Ticket,
    title: 'Sign in to join',
    message: 'An account lets the others see who you are, and keeps the trip in sync.',
  },
  sync: {
    icon: RefreshCw,
    title: 'Sign in to sync',
    message: 'Use the same email address as before. Your changes are safe on this device.',
  },
  account: {
    icon: Users,
    title: 'Plan together',
    message: 'You only need an account to share or join a trip. Private trips stay private.',
  },
};

/** Removes what comes along with a copied address: `mailto:`, or a name and angle brackets. */
function extractEmailAddress(text: string): string {
  const address = /<([^<>]+)>/.exec(text)?.[1] ?? text;
  return address
    .replace(INVISIBLE_CHARACTERS, '')
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '');
}

const formSchema = z.object({
  email: z
    .string()
    .overwrite(extractEmailAddress)
    .regex(/^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/, 'Enter an address like name@example.com'),
});

interface EmailStepProps {
  reason: SignInParams['reason'];
  initialEmail: string;
  requestCode: (email: string) => Promise<void>;
}

export function EmailStep({ reason, initialEmail, requestCode }: EmailStepProps) {
  const { icon, title, message } = INTRODUCTIONS[reason];
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const codeRequest = useMutation({ mutationFn: requestCode });
  const submitForm = form.handleSubmit(({ email }) => {
    if (!codeRequest.isPending) {
      codeRequest.mutate(email);
    }
  });

  return (
    <>
      <StepHeader icon={icon} title={title}>
        {message}
      </StepHeader>
      <TextField
        control={form.control}
        name="email"
        label="Email"
        placeholder="name@example.com"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        inputMode="email"
        submitBehavior="submit"
        onSubmitEditing={() => submitForm()}
      />
      <RequestErrorNotice error={codeRequest.error} />
      <Button label="Send code" size="large" isBusy={codeRequest.isPending} onPress={submitForm} />
      <Text variant="secondary" color="textSecondary" align="center">
        No password. We only email you sign-in codes.
      </Text>
    </>
  );
}
