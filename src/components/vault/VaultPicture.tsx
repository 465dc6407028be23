import type { ComponentProps, ReactNode } from 'react';
import type { PhotoSize } from '@/domain/photos';
import { useHasKeyFor, useVaultPhotoUri } from '@/state/vault/hooks';
import type { VaultPhoto } from '@/state/vault/vaultStore';
import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Chip } from '@/ui/Chip';
import { Icon } from '@/ui/Icon';
import { Column } from '@/ui/layout';
import { Picture } from '@/ui/Photo';

type VaultPictureProps = Omit<ComponentProps<typeof Picture>, 'uri' | 'children'> & {
  photo: VaultPhoto;
  size?: PhotoSize;
};

export function VaultPicture({ photo, size = 'thumb', ...frame }: VaultPictureProps): ReactNode {
  const styles = useStyles();
  const hasKey = useHasKeyFor(photo);
  const uri = useVaultPhotoUri(photo, size);
  if (hasKey) return <Picture uri={uri} {...frame} />;
  return size === 'thumb' ? (
    <Column align="center" justify="center" style={styles.lockedTile}>
      <Icon name="lock-closed-outline" size="large" soft />
    </Column>
  ) : (
    <Column fill align="center" justify="center">
      <Chip label="Its key isn't on this phone" icon="key-outline" tone="cream" />
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  lockedTile: {
    aspectRatio: 1,
    borderRadius: radius.photo,
    borderWidth: 1,
    borderColor: theme.cardEdge,
    backgroundColor: theme.card,
  },
}));
