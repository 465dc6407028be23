import type { ReactNode } from 'react';
import type { Device } from '@/domain/sync/protocol';
import { useApp } from '@/state/hooks';
import { useQuery } from '@/state/queryHooks';
import { IconButton } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';
import { Spinner } from '@/ui/Progress';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';
import { openSignIn } from '../shell/navigationActions';
import { useAccount } from './useAccount';
import { SIGN_IN_MESSAGE, useMomentInWords } from './words';

export function Devices(): ReactNode {
  const isSignedIn = useAccount('isSignedIn');
  return (
    <Screen title="Devices" gap="sm" centered={!isSignedIn}>
      {isSignedIn ? (
        <DeviceList />
      ) : (
        <EmptyState
          icon="phone-portrait-outline"
          tone="sky"
          title={SIGN_IN_MESSAGE}
          message="Then you can see every device that uses it."
          action={{ label: 'Sign in', onPress: openSignIn }}
        />
      )}
    </Screen>
  );
}

function DeviceList(): ReactNode {
  const { account } = useApp();
  const { ask, toast } = useOverlays();
  const { run, busy } = useAttempt();
  const inWords = useMomentInWords();
  const { value: devices, failure, refresh } = useQuery(account.devices);
  if (failure) {
    return <Notice tone="danger" message={failure} action={{ label: 'Retry', onPress: refresh }} />;
  }
  if (!devices) return <Spinner />;

  async function signOut({ id, name }: Device): Promise<void> {
    const isSure = await ask({
      title: `Sign out ${name}?`,
      message:
        'It stops syncing until someone signs in there again. What it already has stays on it.',
      answers: [{ value: true, label: 'Sign out', variant: 'danger' }],
    });
    if (isSure && (await run(() => account.signOutDevice(id)))) toast(`${name} is signed out`);
    refresh();
  }

  const rowFor = (device: Device) => (
    <ListRow
      key={device.id}
      title={device.name}
      detail={`Signed in ${inWords(device.signedInAt)}${device.isCurrent ? '' : `\nLast seen ${inWords(device.lastSeenAt)}`}`}
      icon="phone-portrait-outline"
      tone={device.isCurrent ? 'sage' : 'sky'}
      trailing={
        !device.isCurrent && (
          <IconButton
            label={`Sign out ${device.name}`}
            icon="log-out-outline"
            variant="danger"
            disabled={busy}
            onPress={() => signOut(device)}
          />
        )
      }
    />
  );
  const others = devices.filter(({ isCurrent }) => !isCurrent);
  return (
    <>
      <Section title="This device">
        <ListGroup>{devices.filter(({ isCurrent }) => isCurrent).map(rowFor)}</ListGroup>
      </Section>
      {others.length > 0 && (
        <Section title="Other devices">
          <ListGroup>{others.map(rowFor)}</ListGroup>
        </Section>
      )}
      <Column padding="md">
        <Text variant="caption" soft centered>
          To add a device, sign in there with the same email. Your partner uses their own.
        </Text>
      </Column>
    </>
  );
}
