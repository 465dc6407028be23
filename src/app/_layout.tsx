import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Banners } from '@/components/account/Banners';
import { GlanceLinks } from '@/components/glance/GlanceLinks';
import { LockGate } from '@/components/lock/LockGate';
import { useAppSection } from '@/components/shell/useAppSection';
import { useHasOpenJournal } from '@/state/journalHooks';
import { useTheme } from '@/theme/useTheme';
import { STACK_OPTIONS } from '@/ui/navigation';
import { Overlays } from '@/ui/Overlays';

export { FailureScreen as ErrorBoundary } from '@/components/shell/FailureScreen';

// The backdrop is drawn once, behind the navigator.
const seeThrough = (theme: typeof DefaultTheme) => ({
  ...theme,
  colors: { ...theme.colors, background: 'transparent' },
});
const NAVIGATION_THEMES = { light: seeThrough(DefaultTheme), dark: seeThrough(DarkTheme) };

export default function RootLayout(): ReactNode {
  const section = useAppSection();
  const hasOpenJournal = useHasOpenJournal();
  return (
    <ThemeProvider value={NAVIGATION_THEMES[useTheme().scheme]}>
      <LockGate>
        <Overlays>
          <Banners />
          <GlanceLinks />
          {/* Measures the insets again, below any banner. */}
          <SafeAreaProvider>
            <Stack screenOptions={STACK_OPTIONS}>
              {/* The first screen whose guard passes is the initial route, so a launch needs no redirect. */}
              <Stack.Protected guard={section === 'welcome'}>
                <Stack.Screen name="index" />
              </Stack.Protected>
              <Stack.Protected guard={section === 'offer'}>
                <Stack.Screen name="offer" />
              </Stack.Protected>
              <Stack.Protected guard={section === 'couple'}>
                <Stack.Screen name="(couple)" />
              </Stack.Protected>
              <Stack.Protected guard={section === 'single'}>
                <Stack.Screen name="(single)" />
              </Stack.Protected>
              <Stack.Protected guard={section === 'couple' || section === 'single'}>
                <Stack.Screen name="(shared)" />
              </Stack.Protected>
              <Stack.Protected guard={!hasOpenJournal}>
                <Stack.Screen name="start-couple" />
              </Stack.Protected>
            </Stack>
          </SafeAreaProvider>
        </Overlays>
      </LockGate>
    </ThemeProvider>
  );
}
