import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ProEditorHeader } from '../../components/pro/ProEditorHeader';
import { ProScreen } from '../../components/pro/ProScreen';
import { Card, DateField, FormField, TextField } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useSnackbar } from '../../context/SnackbarContext';
import { useActions, useAppStore } from '../../context/StoreContext';
import { formatFullDate } from '../../domain/dateFormats';
import { getEarlierDate } from '../../domain/dates';
import { findRecord } from '../../domain/monthlyRecords';
import { MAX_PHOTO_NOTE_LENGTH, photoDetailsSchema } from '../../domain/photos/photo';
import { useActionRunner } from '../../hooks/useActionRunner';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useToday } from '../../hooks/useToday';
import { AlbumField } from './components/AlbumField';
import { PhotoFrame } from './components/PhotoFrame';

/** Edits the photo `photoId`, or adds `draftUri`, which it deletes on closing. */
export function PhotoEditorScreen({ route }) {
  const { photoId, draftUri, album, takenAt } = route.params;
  const { crypto, haptics, photoFiles } = useServices();
  const { addPhoto, editPhoto } = useActions();
  const storedPhoto = useAppStore((state) => photoId && findRecord(state.photos, photoId));
  const today = useToday();
  const runAction = useActionRunner();
  const showSnackbar = useSnackbar();

  const [initialPhoto] = useState(
    () =>
      storedPhoto ?? {
        id: crypto.createUuid(),
        album,
        takenAt: getEarlierDate(takenAt ?? today, today),
      },
  );
  const form = useForm({
    defaultValues: { ...initialPhoto, note: initialPhoto.note ?? '' },
    resolver: yupResolver(photoDetailsSchema),
  });
  const leaveScreen = useLeaveGuard(form.formState.isDirty || Boolean(draftUri));

  useEffect(
    () => () => {
      if (draftUri) {
        photoFiles.deleteDraft(draftUri);
      }
    },
    [draftUri, photoFiles],
  );

  async function submitPhoto(values) {
    if (draftUri) {
      await addPhoto({ ...values, draftUri });
      // The new tile can be off screen, or hidden by a filter.
      showSnackbar({ message: `Photo added to ${formatFullDate(values.takenAt)}.` });
    } else {
      editPhoto(values);
    }
    haptics.playSuccess();
    leaveScreen();
  }

  const handleSave = form.handleSubmit((values) =>
    runAction(() => submitPhoto(values), form.setError),
  );
  const title = draftUri ? 'New photo' : 'Edit photo';

  return (
    <ProScreen feature="gallery" header={<ProEditorHeader title={title} onSave={handleSave} />}>
      {(draftUri ?? initialPhoto.localPath) && (
        <PhotoFrame heightFraction={0.28} localPath={initialPhoto.localPath} draftUri={draftUri} />
      )}
      <Card>
        <FormField form={form} name="takenAt" component={DateField} label="Date" today={today} />
        <FormField form={form} name="album" nextName="note" component={AlbumField} />
        <FormField
          form={form}
          name="note"
          component={TextField}
          label="Note"
          placeholder="Lighting, how you felt, what you noticed"
          maxLength={MAX_PHOTO_NOTE_LENGTH}
          multiline
        />
      </Card>
    </ProScreen>
  );
}
