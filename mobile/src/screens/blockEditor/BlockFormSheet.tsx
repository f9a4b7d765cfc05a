import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { FormSheet, useFormSubmit } from '../../components/FormSheet';
import { Notice } from '../../components/Notice';
import { BLOCK_KIND_LABELS } from '../../domain/blockDescriptions';
import { addBlock, restoreBlockAsCopy, setBlockContent } from '../../domain/edits/blockEdits';
import type { TripEdit } from '../../domain/edits/edit';
import type { BlockDraft, BlockKind } from '../../domain/payloads';
import { findBlock } from '../../domain/tripDocument';
import { useTripEditor } from '../../hooks/useTripEditor';
import { useTripSelector } from '../../hooks/useTripSelector';
import { type BlockEditorParams, useAppNavigation } from '../../navigation/routes';
import { MissingParentNotice } from './MissingParentNotice';

export interface BlockEditorProps<Kind extends BlockKind> {
  params: BlockEditorParams;
  /** The payload of the edited block or of the pasted text; absent for an empty form. */
  initialPayload?: Extract<BlockDraft, { kind: Kind }>['payload'];
}

interface BlockFormSheetProps<Input extends FieldValues, Output> {
  params: BlockEditorParams;
  kind: BlockKind;
  form: UseFormReturn<Input, unknown, Output>;
  /** Holds back Save while the editor is still preparing a value. */
  isBusy?: boolean;
  createDraft: (values: Output) => BlockDraft | Promise<BlockDraft>;
  children: ReactNode;
}

/** The sheet around the fields of every block editor. It saves `form` to the trip. */
export function BlockFormSheet<Input extends FieldValues, Output>({
  params,
  kind,
  form,
  isBusy = false,
  createDraft,
  children,
}: BlockFormSheetProps<Input, Output>) {
  const navigation = useAppNavigation();
  const editTrip = useTripEditor(params.tripId);
  const [isDiscarded, setIsDiscarded] = useState(false);
  const isShared = useTripSelector(params.tripId, ({ trip }) => trip.isShared);
  const isDeleted = useTripSelector(
    params.tripId,
    document => params.mode === 'edit' && !findBlock(document, params.block.id),
  );
  const hasUnsavedInput = form.formState.isDirty || params.mode === 'paste';

  const submitForm = useFormSubmit(
    form,
    async values => editTrip(saveDraft(params, await createDraft(values))) !== null,
    hasUnsavedInput && !isDiscarded,
  );

  // Closing in an effect lets the render with `isDiscarded` turn the discard guard off first.
  useEffect(() => {
    if (isDiscarded) {
      navigation.goBack();
    }
  }, [isDiscarded, navigation]);

  return (
    <FormSheet
      title={BLOCK_KIND_LABELS[kind]}
      saveLabel={isDeleted ? 'Restore' : 'Save'}
      isSaving={isBusy}
      onSave={submitForm}>
      <MissingParentNotice params={params} />
      {isDeleted && (
        <Notice
          icon={Trash}
          message={
            isShared
              ? 'This block was deleted by another member'
              : 'This block was deleted on another device'
          }
          actions={[
            { label: 'Restore as a copy', onPress: submitForm },
            { label: 'Discard', onPress: () => setIsDiscarded(true) },
          ]}
        />
      )}
      {children}
    </FormSheet>
  );
}

function saveDraft(params: BlockEditorParams, draft: BlockDraft): TripEdit {
  if (params.mode !== 'edit') {
    return addBlock(params.dayId, draft);
  }
  return (document, context) => {
    const createEdit = findBlock(document, params.block.id) ? setBlockContent : restoreBlockAsCopy;
    return createEdit(params.block, draft)(document, context);
  };
}
