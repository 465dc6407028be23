// The cells of the grid in a form's Photos field.
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, space } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { IconButton } from '@/ui/Button';
import { Chip } from '@/ui/Chip';
import { Icon, type IconName } from '@/ui/Icon';
import { Photo } from '@/ui/Photo';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';

interface ChosenPhotoTileProps {
  id: string;
  /** From 1. */
  position: number;
  showCoverChip: boolean;
  onMakeCover(): void;
  onRemove(): void;
}

export function ChosenPhotoTile(props: ChosenPhotoTileProps): ReactNode {
  const { id, position, showCoverChip, onMakeCover, onRemove } = props;
  const styles = useStyles();
  return (
    <View>
      <Touchable aria-label={`Make photo ${position} the cover`} onPress={onMakeCover}>
        <Photo id={id} ratio={1} />
        {showCoverChip && (
          <View style={styles.coverChip}>
            <Chip label="Cover" tone="onPhoto" />
          </View>
        )}
      </Touchable>
      <View style={styles.removeButton}>
        <IconButton
          label={`Remove photo ${position}`}
          icon="close"
          variant="onPhoto"
          small
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

interface AddPhotoTileProps {
  label: string;
  icon: IconName;
  busy: boolean;
  onPress(): void;
}

export function AddPhotoTile({ label, icon, busy, onPress }: AddPhotoTileProps): ReactNode {
  const styles = useStyles();
  const { text } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={styles.add}
    >
      {busy ? <ActivityIndicator aria-hidden color={text} /> : <Icon name={icon} size="large" />}
      <Text variant="small" centered maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  coverChip: { position: 'absolute', left: space.sm, bottom: space.sm },
  removeButton: { position: 'absolute', top: space.sm, right: space.sm },
  add: {
    aspectRatio: 1,
    padding: space.xs,
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.photo,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.control,
  },
}));
