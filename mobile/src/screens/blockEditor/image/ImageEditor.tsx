import { zodResolver } from '@hookform/resolvers/zod';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageIcon from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import { useEffect, useEffectEvent } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import {
  ImagePlaceholder,
  PendingImagePlaceholder,
} from '../../../components/blocks/ImagePlaceholder';
import { ImagePreview } from '../../../components/blocks/ImagePreview';
import { useImageUri } from '../../../components/blocks/useImageUri';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/FieldError';
import { Notice } from '../../../components/Notice';
import { TextField } from '../../../components/TextField';
import { MAX_LENGTH } from '../../../domain/limits';
import { payloadSchemas } from '../../../domain/payloads';
import { useExternalApps } from '../../../hooks/useExternalApps';
import { useRuntime } from '../../../hooks/useRuntime';
import { spacing } from '../../../theme';
import { type BlockEditorProps, BlockFormSheet } from '../BlockFormSheet';
import { buildOptionalTextSchema } from '../formSchemas';
import type { StoredImage } from './storeImage';
import { useImageImport } from './useImageImport';

const formSchema = z.object({
  image: z
    .custom<StoredImage | null>()
    .pipe(z.custom<StoredImage>(image => image !== null, 'Choose a photo first')),
  caption: buildOptionalTextSchema(payloadSchemas.image.shape.caption),
});

const SOURCES = [
  { source: 'library', label: 'Choose photo', icon: Images },
  { source: 'camera', label: 'Take photo', icon: Camera },
] as const;

export function ImageEditor({ params, initialPayload }: BlockEditorProps<'image'>) {
  const { services, imageStore } = useRuntime();
  const { openSystemSettings } = useExternalApps();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { image: initialPayload ?? null, caption: initialPayload?.caption ?? '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'image' });
  const { state, importImage } = useImageImport(field.onChange);
  const isImporting = state.status === 'importing';

  const importPastedImage = useEffectEvent(() => {
    if (params.mode === 'paste' && params.content.type === 'image') {
      void importImage({ status: 'picked', uri: params.content.uri });
    }
  });
  useEffect(() => importPastedImage(), []);

  // The block may be deleted elsewhere while it is open, and then restored from here.
  const openedFileName = initialPayload?.localUri;
  useEffect(
    () => (openedFileName ? imageStore.retainFile(openedFileName) : undefined),
    [imageStore, openedFileName],
  );

  return (
    <BlockFormSheet
      params={params}
      kind="image"
      form={form}
      isBusy={isImporting}
      createDraft={({ image, caption }) => ({ kind: 'image', payload: { ...image, caption } })}>
      <View style={styles.picker}>
        {isImporting ? (
          <ImagePlaceholder message="Preparing your photo…" />
        ) : (
          <ChosenImage image={field.value} />
        )}
        <View style={styles.sources}>
          {SOURCES.map(({ source, label, icon }) => (
            <Button
              key={source}
              label={label}
              icon={icon}
              tone="accent"
              isDisabled={isImporting}
              onPress={() => importImage(services.imagePicker.pickImage(source))}
              style={styles.source}
            />
          ))}
        </View>
        <FieldError
          message={state.status === 'failed' ? state.message : fieldState.error?.message}
        />
        {state.status === 'cameraUnavailable' && (
          <Notice icon={CameraOff} message="The camera isn't available on this device." />
        )}
        {state.status === 'permissionDenied' && (
          <Notice
            icon={CameraOff}
            message="Camera or photo access is off for Daystack."
            actions={[{ label: 'Settings', onPress: openSystemSettings }]}
          />
        )}
      </View>
      <TextField
        control={form.control}
        name="caption"
        label="Caption (optional)"
        placeholder="A ticket, a menu, a view…"
        lengthLimit={MAX_LENGTH.imageCaption}
        enterKeyHint="done"
      />
    </BlockFormSheet>
  );
}

function ChosenImage({ image }: { image: StoredImage | null }) {
  const uri = useImageUri(image?.localUri ?? null);
  if (!image) {
    return <ImagePlaceholder icon={ImageIcon} message="Photos you add stay available offline" />;
  }
  return uri ? <ImagePreview uri={uri} size={image} /> : <PendingImagePlaceholder />;
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  source: { flexGrow: 1 },
});
