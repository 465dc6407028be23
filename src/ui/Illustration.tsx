import type { ReactNode } from 'react';
import { PASTELS, type Pastel } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Column } from './layout';
import { PhotoFan } from './PhotoFan';

/** A fan of pastel photos, with `icon` on the top one. */
export function Illustration({ icon, tone }: { icon: IconName; tone: Pastel }): ReactNode {
  const { tones } = useTheme();
  const getFill = (toneOffset: number) => {
    const pastel = PASTELS.at((PASTELS.indexOf(tone) + toneOffset) % PASTELS.length) ?? tone;
    return { backgroundColor: tones[pastel].fill };
  };
  const pictures = {
    left: <Column fill style={getFill(-1)} />,
    right: <Column fill style={getFill(1)} />,
    top: (
      <Column fill align="center" justify="center" style={getFill(0)}>
        <Icon name={icon} size="huge" tone={tone} />
      </Column>
    ),
  };
  return <PhotoFan pictures={pictures} sparkleTone={tone} />;
}
