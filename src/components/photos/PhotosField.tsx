import { useEffect, useEffectEvent, type ReactNode } from 'react';
import type { Day } from '@/domain/days';
import { MAX_PHOTOS } from '@/domain/records/fields';
import type { PickedPhoto } from '@/services/device/camera';
import { useApp } from '@/state/hooks';
import { space } from '@/theme/tokens';
import { Field } from '@/ui/Field';
import { Text } from '@/ui/Text';
import type { Fields } from '../editor/useFields';
import { PhotoGrid } from './PhotoGrid';
import { AddPhotoTile, ChosenPhotoTile } from './photoTiles';
import { usePhotoImport } from './usePhotoImport';

const SOURCES = [
  { source: 'photos', label: 'Choose photos', icon: 'images-outline' },
  { source: 'camera', label: 'Take a photo', icon: 'camera-outline' },
] as const;

interface PhotosFieldProps {
  form: Fields<{ photoIds: string[] }>;
  max?: number;
  /** Called for each added photo whose capture day is known. */
  onCaptureDay?(captureDay: Day): void;
}

/** Edits the `photoIds` of a form. */
export function PhotosField({ form, max = MAX_PHOTOS, onCaptureDay }: PhotosFieldProps): ReactNode {
  const { camera } = useApp().services;
  const { value: ids, error } = form.field('photoIds');
  const room = max - ids.length;
  const { pick, take, busy } = usePhotoImport(room, (id, captureDay) => {
    form.update('photoIds', (current) => [...current, id]);
    if (captureDay) onCaptureDay?.(captureDay);
  });

  const takeRecovered = useEffectEvent(
    (photos: PickedPhoto[]) => photos.length > 0 && form.waitFor(take(photos)),
  );
  useEffect(() => void camera.recoverPicked().then(takeRecovered), [camera]);

  const removePhoto = (id: string) =>
    form.update('photoIds', (current) => current.filter((other) => other !== id));
  const makeCover = (id: string) =>
    form.update('photoIds', (current) => [id, ...current.filter((other) => other !== id)]);

  return (
    <Field
      label="Photos"
      error={error}
      hint={ids.length > 0 ? `${ids.length} of ${max}` : `Up to ${max}`}
    >
      {ids.length > 1 && (
        <Text variant="caption" soft style={{ paddingHorizontal: space.xs }}>
          Tap one to make it the cover.
        </Text>
      )}
      <PhotoGrid>
        {ids.map((id, index) => (
          <ChosenPhotoTile
            key={id}
            id={id}
            position={index + 1}
            showCoverChip={index === 0 && ids.length > 1}
            onMakeCover={() => makeCover(id)}
            onRemove={() => removePhoto(id)}
          />
        ))}
        {(room > 0 ? SOURCES : []).map(({ source, ...tile }) => (
          <AddPhotoTile
            key={source}
            {...tile}
            busy={busy}
            onPress={() => form.waitFor(pick(source))}
          />
        ))}
      </PhotoGrid>
    </Field>
  );
}
