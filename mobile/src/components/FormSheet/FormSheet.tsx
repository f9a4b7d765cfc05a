import type { ReactNode } from 'react';

import { Button } from '../Button';
import { Sheet } from '../Sheet';

interface FormSheetProps {
  title: string;
  saveLabel?: string;
  isSaving?: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** A sheet with a Save button. Its form gets `onSave` from `useFormSubmit`. */
export function FormSheet({
  title,
  saveLabel = 'Save',
  isSaving,
  onSave,
  children,
}: FormSheetProps) {
  return (
    <Sheet title={title} trailing={<Button label={saveLabel} isBusy={isSaving} onPress={onSave} />}>
      {children}
    </Sheet>
  );
}
