import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Feeling } from '@/domain/feelings';
import { useTheme } from '@/theme/useTheme';
import { FACE, FEELING_LOOKS } from './feelingLooks';

const SIDES = { small: 34, medium: 44 };

interface FeelingFaceProps {
  feeling: Feeling;
  size?: keyof typeof SIDES;
}

export function feelingInWords(feeling: Feeling): string {
  return `${FEELING_LOOKS[feeling].label}, ${feeling} of 5`;
}

export const FeelingFace = memo(function FeelingFace({
  feeling,
  size = 'medium',
}: FeelingFaceProps): ReactNode {
  const { tone, face } = FEELING_LOOKS[feeling];
  const { fill, text } = useTheme().tones[tone];
  const middle = FACE.side / 2;
  return (
    <View role="img" aria-label={feelingInWords(feeling)}>
      <Svg width={SIDES[size]} height={SIDES[size]} viewBox={`0 0 ${FACE.side} ${FACE.side}`}>
        <Circle cx={middle} cy={middle} r={middle} fill={fill} />
        <Path
          d={face}
          fill="none"
          stroke={text}
          strokeWidth={FACE.stroke}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
});
