import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { FailureScreen } from '@/components/shell/FailureScreen';
import type { Services } from '@/services/services';
import { FondaysContext } from '@/state/hooks';
import { useLaunch } from '@/state/useLaunch';
import { fontFiles } from '@/theme/fonts';
import { iconFont } from '@/ui/Icon';
import { Stage } from '@/ui/Stage';

const routes = require.context('./app');

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  const { app, error, retry } = useLaunch(services);
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont });
  const canDraw = fontsLoaded || fontError !== null;
  const isReady = canDraw && !!(app ?? error);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <Stage>
      {canDraw && error && <FailureScreen error={error} retry={retry} />}
      {canDraw && app && (
        <FondaysContext value={app}>
          <ExpoRoot context={routes} />
        </FondaysContext>
      )}
    </Stage>
  );
}
