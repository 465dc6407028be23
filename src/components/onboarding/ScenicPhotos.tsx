import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { artworkColors as colors } from '@/theme/artwork';
import { PhotoFan } from '@/ui/PhotoFan';

/** The brand illustration: a `PhotoFan` of three SVG landscapes. */
export function ScenicPhotos({ scale }: { scale: number }): ReactNode {
  const pictures = { left: <BalloonScene />, right: <CampScene />, top: <SunsetScene /> };
  return <PhotoFan pictures={pictures} sparkleTone="blush" scale={scale} />;
}

/** A 100 by 100 drawing over a sky whose `skyColors` run from top to bottom. */
function Scene({ skyColors, children }: { skyColors: string[]; children: ReactNode }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={0.66}>
          {skyColors.map((color, index) => (
            <Stop key={color} offset={index / (skyColors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      {children}
    </Svg>
  );
}

function SunsetScene(): ReactNode {
  return (
    <Scene skyColors={[colors.violet, colors.pink, colors.peach]}>
      <G fill={colors.sunlight}>
        <Circle cx={50} cy={58} r={40} opacity={0.14} />
        <Circle cx={50} cy={58} r={31} opacity={0.24} />
        <Circle cx={50} cy={58} r={23} />
      </G>
      <Path
        d="M14 22q3-3 5 1 2-4 5-1M25 14q2-2 3.5 1 1.5-3 3.5-1"
        fill="none"
        stroke={colors.dusk}
        strokeLinecap="round"
      />
      <Rect y={66} width={100} height={34} fill={colors.pink} />
      <Path d="M0 78q25-3 50 0t50 0v22H0Z" fill={colors.rose} opacity={0.45} />
      <Path
        d="M22 70h22m14 0h20M30 74.5h42M8 73h8m70 1h7"
        stroke={colors.sunlight}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      <G fill={colors.night}>
        <Path d="M0 94q50-22 100 0v6H0Z" />
        <Circle cx={44} cy={56} r={5} />
        <Path d="M34 86c0-16 2-24 10-24s8 8 8 24Z" />
        <Circle cx={54} cy={58} r={4.7} />
        <Path d="M49 86c0-14 0-22.5 7-22.5S66 72 66 86Z" />
      </G>
    </Scene>
  );
}

function BalloonScene(): ReactNode {
  return (
    <Scene skyColors={[colors.sky, colors.mist]}>
      <Path d="M0 68l14-12 16 11 22-19 24 18 24-9v43H0Z" fill={colors.slate} />
      <Path d="M0 74q30-8 55 4t45-2v24H0Z" fill={colors.leaf} />
      <Path d="M0 92q35-14 100-2v10H0Z" fill={colors.forest} />
      <Path d="M24 41C6 26 14 10 27 10s21 16 3 31Z" fill={colors.coral} />
      <Path d="M26 41c-8-15-5-31 1-31s9 16 1 31Z" fill={colors.sunlight} />
      <Rect x={24} y={43} width={6} height={4.5} rx={1.2} fill={colors.night} />
    </Scene>
  );
}

function CampScene(): ReactNode {
  return (
    <Scene skyColors={[colors.night, colors.dusk, colors.violet]}>
      <Path d="M76 11a11 11 0 1 0 11 16 10 10 0 0 1-11-16Z" fill={colors.sunlight} />
      <Path
        d="M52 14h.1M58 34h.1M90 42h.1M92 10h.1M72 46h.1M44 44h.1M30 22h.1"
        stroke={colors.sunlight}
        strokeWidth={1.8}
        strokeLinecap="round"
      />
      <Path d="M0 70q25-14 50-4t50-6v40H0Z" fill={colors.dusk} />
      <Path d="M0 88q60-12 100-6v18H0Z" fill={colors.night} />
      <Path d="M52 86l18-25 18 25Z" fill={colors.gold} />
      <Path d="M64 86l6-16 6 16Z" fill={colors.coral} />
    </Scene>
  );
}
