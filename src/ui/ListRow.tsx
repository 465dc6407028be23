import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, type Tone } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Divider } from './layout';
import { Text } from './Text';
import { IconTile } from './tiles';
import { Touchable } from './Touchable';

interface RowContent {
  title: string;
  detail?: string | undefined;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon: an avatar, a day tile, a photo. */
  leading?: ReactNode;
  /** In place of the chevron. */
  trailing?: ReactNode;
  /** Cuts the title and detail short, for text that the next screen shows in full. */
  lines?: number;
}

function Content({ title, detail, icon, tone, leading, trailing, lines }: RowContent): ReactNode {
  return (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
      <Column fill gap="xxs">
        <Text variant="strong" tone={tone === 'danger' ? tone : undefined} numberOfLines={lines}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" soft numberOfLines={lines}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
}

/** A row of a `ListGroup`. */
export function ListRow({
  onPress,
  ...content
}: RowContent & { onPress?: (() => unknown) | undefined }): ReactNode {
  const styles = useStyles();
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      <Content trailing={<Icon name="chevron-forward" soft />} {...content} />
    </Touchable>
  ) : (
    <View style={styles.row}>
      <Content {...content} />
    </View>
  );
}

interface ToggleRowProps extends Omit<RowContent, 'trailing'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

export function ToggleRow({ value, onChange, ...content }: ToggleRowProps): ReactNode {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.knob, value && styles.knobOn]} />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={content.title}
      aria-checked={value}
      accessibilityHint={content.detail}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Content {...content} trailing={toggle} />
    </Touchable>
  );
}

/** Rows on one card, with a hairline between them. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Card padding="xs" gap="none">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && (
            <View style={styles.between}>
              <Divider />
            </View>
          )}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((theme) => ({
  row: {
    minHeight: 60,
    padding: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  between: { paddingHorizontal: space.md },
  track: {
    width: 50,
    height: 30,
    padding: space.xs,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: theme.hairline,
  },
  trackOn: { backgroundColor: theme.action, alignItems: 'flex-end' },
  knob: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: theme.softText },
  knobOn: { backgroundColor: theme.onAction },
}));
