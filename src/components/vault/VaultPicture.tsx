import type { ComponentProps, ReactNode } from 'react';
import type { PhotoSize } from '@/domain/photos';
import { useHasKeyTo, useVaultPicture } from '@/state/vault/hooks';
import type { VaultPhoto } from '@/state/vault/shelf';
import { Chip } from '@/ui/Chip';
import { Cover } from '@/ui/Cover';
import { Column } from '@/ui/layout';
import { Picture } from '@/ui/Photo';

type VaultPictureProps = Omit<ComponentProps<typeof Picture>, 'uri' | 'children'> & {
  photo: VaultPhoto;
  size?: PhotoSize;
};

export function VaultPicture({ photo, size = 'thumb', ...frame }: VaultPictureProps): ReactNode {
  const hasKey = useHasKeyTo(photo);
  const uri = useVaultPicture(photo, size);
  if (hasKey) return <Picture uri={uri} {...frame} />;
  if (size === 'thumb') {
    return <Cover photoId={undefined} ratio={1} seed={photo.id} icon="lock-closed-outline" />;
  }
  return (
    <Column fill align="center" justify="center">
      <Chip label="Its key isn't on this phone" icon="key-outline" tone="cream" />
    </Column>
  );
}
