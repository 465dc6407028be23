import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export const HAS_GLASS = isLiquidGlassAvailable() && isGlassEffectAPIAvailable();

/** Fills its parent with the system's glass, where there is one. */
export function Glass({ radius }: { radius: number }): ReactNode {
  if (!HAS_GLASS) return null;
  return (
    <GlassView style={[StyleSheet.absoluteFill, { borderRadius: radius, pointerEvents: 'none' }]} />
  );
}
