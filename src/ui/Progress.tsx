import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { radius, type Tone } from '@/theme/tokens';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { Column } from './layout';

export function Spinner({ label = 'Loading' }: { label?: string }): ReactNode {
  return (
    <Column padding="xxl" align="center">
      <ActivityIndicator aria-label={label} color={useTheme().softText} />
    </Column>
  );
}

export function ProgressBar({
  label,
  done,
  total,
  tone = 'lilac',
}: {
  label: string;
  done: number;
  total: number;
  tone?: Tone;
}): ReactNode {
  const styles = useStyles();
  const backgroundColor = useTheme().tones[tone].text;
  const percent = total > 0 ? Math.round((100 * done) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: theme.hairline },
  bar: { height: 8, borderRadius: radius.pill },
}));
