import Lock from 'lucide-react-native/icons/lock';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { formatInviteCode, parseInviteCode } from '../../domain/inviteCodes';
import { useIsSignInComplete, useRequireSignIn } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/routes';
import { InviteMessageCard } from './InviteCards';
import { InviteCodeField } from './InviteCodeField';
import { InviteLookup } from './InviteLookup';
import { useInvitePreview } from './useInvitePreview';

export function JoinScreen({ route }: ScreenProps<'Join'>) {
  const code = route.params?.code;
  return (
    <Sheet title="Join a trip" height="content" closeButtonEdge="trailing">
      <JoinForm key={code} initialText={code ? formatInviteCode(code) : ''} />
    </Sheet>
  );
}

function JoinForm({ initialText }: { initialText: string }) {
  const isSignedIn = useIsSignInComplete();
  const requireSignIn = useRequireSignIn();
  const [text, setText] = useState(initialText);
  const code = parseInviteCode(text);
  const lookup = useInvitePreview(isSignedIn ? code : null);

  function changeText(enteredText: string): void {
    const enteredCode = parseInviteCode(enteredText);
    setText(enteredCode ? formatInviteCode(enteredCode) : enteredText);
    if (enteredCode && enteredCode !== code) {
      Keyboard.dismiss();
    }
  }

  return (
    <>
      <InviteCodeField text={text} isConfirmed={lookup.isSuccess} onChange={changeText} />
      {!code && (
        <InviteMessageCard
          icon={Ticket}
          title="Got an invite?"
          message="Type its code, or paste the link that the trip's owner sent you."
        />
      )}
      {code && !isSignedIn && (
        <>
          <InviteMessageCard
            icon={Lock}
            title="Sign in to see this trip"
            message="Shared trips need an account. All it takes is your email address."
          />
          <Button
            label="Sign in to join"
            size="large"
            onPress={() => requireSignIn({ reason: 'join', inviteCode: code })}
          />
        </>
      )}
      {code && isSignedIn && <InviteLookup key={code} code={code} lookup={lookup} />}
    </>
  );
}
