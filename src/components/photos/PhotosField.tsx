import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { MAX_PHOTOS } from '@/domain/records/fields';
import { useApp } from '@/state/hooks';
import { Button, IconButton } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { Photo } from '@/ui/Photo';
import type { Fields } from '../editor/useFields';
import { PhotoGrid } from './PhotoGrid';
import { usePhotoImport } from './usePhotoImport';

interface PhotosFieldProps {
  form: Fields<{ photoIds: string[] }>;
  max?: number;
}

/** Edits the `photoIds` of a form. */
export function PhotosField({ form, max = MAX_PHOTOS }: PhotosFieldProps): ReactNode {
  const { camera } = useApp().services;
  const { value: ids, onChange, error } = form.field('photoIds');
  const room = max - ids.length;
  const { pick, take, busy } = usePhotoImport(room, (id) =>
    form.update('photoIds', (current) => [...current, id]),
  );

  const takeRecovered = useEffectEvent(
    (uris: string[]) => uris.length > 0 && form.waitFor(take(uris)),
  );
  useEffect(() => void camera.recoverPicked().then(takeRecovered), [camera]);

  return (
    <Field
      label="Photos"
      error={error}
      hint={ids.length > 0 ? `${ids.length} of ${max}` : `Up to ${max}`}
    >
      <Column gap="sm">
        {ids.length > 0 && (
          <PhotoGrid>
            {ids.map((id, index) => (
              <Photo key={id} id={id} ratio={1} label={`Photo ${index + 1}`}>
                <Column fill />
                <IconButton
                  label={`Remove photo ${index + 1}`}
                  icon="close"
                  variant="onPhoto"
                  small
                  onPress={() => onChange(ids.filter((other) => other !== id))}
                />
              </Photo>
            ))}
          </PhotoGrid>
        )}
        {room > 0 && (
          <Row gap="sm">
            <Column fill>
              <Button
                label="Choose photos"
                icon="images-outline"
                variant="secondary"
                compact
                busy={busy}
                onPress={() => form.waitFor(pick('photos'))}
              />
            </Column>
            <IconButton
              label="Take a photo"
              icon="camera-outline"
              disabled={busy}
              onPress={() => form.waitFor(pick('camera'))}
            />
          </Row>
        )}
      </Column>
    </Field>
  );
}
