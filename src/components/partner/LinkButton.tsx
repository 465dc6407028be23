import type { ComponentProps, ReactNode } from 'react';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useAccount, useSetSync } from '../account/useAccount';
import { SIGN_IN_MESSAGE } from '../account/words';

/** A button that needs sync. Without it, it says why and offers the way there. */
export function LinkButton(button: ComponentProps<typeof Button>): ReactNode {
  const blocker = useAccount('linkBlocker');
  const isSignedIn = useAccount('isSignedIn');
  const setSync = useSetSync();
  if (!blocker) return <Button {...button} />;
  return (
    <>
      <Column role="status" gap="xxs" padding="xs">
        <Text variant="strong" centered>
          {blocker}
        </Text>
        {!isSignedIn && blocker !== SIGN_IN_MESSAGE && (
          <Text variant="caption" soft centered>
            {SIGN_IN_MESSAGE}
          </Text>
        )}
      </Column>
      <Button label={isSignedIn ? 'Turn on sync' : 'Sign in'} onPress={() => setSync(true)} />
    </>
  );
}
