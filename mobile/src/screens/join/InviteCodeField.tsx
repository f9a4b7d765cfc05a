import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Field } from '../../components/Field';
import { FieldError } from '../../components/FieldError';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextBox } from '../../components/TextBox';
import { TextButton } from '../../components/TextButton';
import { showToast } from '../../components/Toast';
import { INVITE_CODE_LENGTH, normalizeInviteCode, parseInviteCode } from '../../domain/inviteCodes';
import { usePaste } from '../../hooks/usePaste';
import { fonts, spacing } from '../../theme';

interface InviteCodeFieldProps {
  text: string;
  /** Whether the server has found the invite. */
  isConfirmed: boolean;
  onChange: (text: string) => void;
}

export function InviteCodeField({ text, isConfirmed, onChange }: InviteCodeFieldProps) {
  const [submittedText, setSubmittedText] = useState<string | null>(null);
  const isFinished =
    text === submittedText || normalizeInviteCode(text).length >= INVITE_CODE_LENGTH;
  const error = isFinished && !parseInviteCode(text) ? describeInvalidText(text) : null;

  const pasteText = usePaste(content => {
    if (content?.type === 'text') {
      onChange(content.text);
    } else {
      showToast('Copy an invite code or link first');
    }
  });

  function renderAccessory(): ReactNode {
    if (text === '') {
      return <TextButton label="Paste" icon={ClipboardPaste} onPress={pasteText} />;
    }
    if (isConfirmed) {
      return <Icon icon={CircleCheck} color="accent" />;
    }
    return (
      <IconButton
        icon={CircleX}
        label="Clear code"
        tone="plain"
        onPress={() => onChange('')}
        style={styles.clearButton}
      />
    );
  }

  return (
    <Field label="Invite code">
      <TextBox
        aria-label="Invite code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={text === ''}
        enterKeyHint="done"
        maxFontSizeMultiplier={1.4}
        placeholder="XXXX XXXX"
        value={text}
        hasError={error !== null}
        trailing={renderAccessory()}
        onChangeText={onChange}
        onSubmitEditing={() => setSubmittedText(text)}
        style={styles.input}
      />
      <FieldError message={error} />
    </Field>
  );
}

function describeInvalidText(text: string): string {
  return text.includes('/')
    ? "This link doesn't contain an invite code"
    : 'A code has 8 letters and digits, but no zero, one, O, I or L';
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
  input: { paddingVertical: 12, fontFamily: fonts.monoMedium, fontSize: 20, letterSpacing: 2 },
});
