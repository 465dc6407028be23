import type { ComponentProps, ReactNode } from 'react';
import type { PhotoSize } from '@/domain/photos';
import { useHasKeyTo, useVaultPicture } from '@/state/vault/hooks';
import type { VaultPhoto } from '@/state/vault/shelf';
import { Chip } from '@/ui/Chip';
import { Picture } from '@/ui/Photo';

type VaultPictureProps = Omit<ComponentProps<typeof Picture>, 'uri' | 'children'> & {
  photo: VaultPhoto;
  size?: PhotoSize;
};

export function VaultPicture({ photo, size = 'thumb', ...frame }: VaultPictureProps): ReactNode {
  const hasKey = useHasKeyTo(photo);
  return (
    <Picture uri={useVaultPicture(photo, size)} {...frame}>
      {!hasKey && !frame.whole && <Chip label="Sealed" tone="lilac" />}
    </Picture>
  );
}
