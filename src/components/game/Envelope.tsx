import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { Tone } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

const HEART =
  'M60 74c-9-5.5-8-12-3.5-12 1.8 0 3 1 3.5 2.2.5-1.2 1.7-2.2 3.5-2.2 4.5 0 5.5 6.5-3.5 12Z';

interface EnvelopeProps {
  tone: Tone;
  sealed: boolean;
  /** In degrees. */
  tilt: number;
  large?: boolean;
}

/** A player's answer: an envelope with a blank card in it, or sealed. */
export function Envelope({ tone, sealed, tilt, large }: EnvelopeProps): ReactNode {
  const { tones, floating } = useTheme();
  const { fill, text } = tones[tone];
  const width = large ? 200 : 112;
  return (
    <View aria-hidden>
      <Svg width={width} height={width * 0.9} viewBox="0 0 120 108">
        <G
          transform={`rotate(${tilt} 60 64)`}
          fill={fill}
          stroke={text}
          strokeOpacity={0.4}
          strokeWidth={1.4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {sealed ? (
            <>
              <Rect x={12} y={36} width={96} height={64} rx={11} />
              <Path d="M16 40 60 70l44-30" fill="none" />
              <Circle cx={60} cy={67} r={13} fill={text} stroke="none" />
              <Path d={HEART} stroke="none" />
            </>
          ) : (
            <>
              <Path d="M12 46 53 9q7-6 14 0l41 37v30H12Z" />
              <Rect x={25} y={20} width={70} height={62} rx={8} fill={floating} />
              <Path d="M38 36h44M38 47h28" strokeWidth={3} strokeDasharray="0.1 7" />
              <Path d="M12 46 60 74l48-28v43q0 11-11 11H23q-11 0-11-11Z" />
            </>
          )}
        </G>
      </Svg>
    </View>
  );
}
