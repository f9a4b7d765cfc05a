import { createContext, type ReactNode, useCallback, useContext, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import type { Tone } from '../../theme';
import { Dialog, type DialogOptions } from './Dialog';

/** Resolves to the chosen value, or to `null` if the user cancels. */
type ShowDialog = <Value extends string>(options: DialogOptions<Value>) => Promise<Value | null>;

const DialogContext = createContext<ShowDialog>(() => {
  throw new Error('useDialog requires a DialogProvider');
});

/** Shows dialogs above `children`, one at a time, in the order in which they were requested. */
export function DialogProvider({ children }: { children: ReactNode }) {
  const [queue, setQueue] = useState<ReactNode[]>([]);

  const showDialog = useCallback<ShowDialog>(options => {
    Keyboard.dismiss();
    return new Promise(resolve => {
      const dialog = (
        <Dialog
          key={options.title}
          {...options}
          onClose={value => {
            setQueue(dialogs => dialogs.filter(other => other !== dialog));
            resolve(value);
          }}
        />
      );
      setQueue(dialogs => [...dialogs, dialog]);
    });
  }, []);

  return (
    <DialogContext value={showDialog}>
      <View aria-hidden={queue.length > 0} collapsable={false} style={styles.content}>
        {children}
      </View>
      {queue[0]}
    </DialogContext>
  );
}

export function useDialog(): ShowDialog {
  return useContext(DialogContext);
}

interface ConfirmOptions extends Omit<DialogOptions<string>, 'choices'> {
  confirmLabel: string;
  /** Defaults to `danger`. */
  tone?: Tone;
}

/** Returns a function that asks a yes-or-no question. */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showDialog = useDialog();
  return useCallback(
    async ({ confirmLabel, tone = 'danger', ...options }) => {
      const choices = [{ label: confirmLabel, value: 'confirm', tone }];
      return (await showDialog({ ...options, choices })) !== null;
    },
    [showDialog],
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
