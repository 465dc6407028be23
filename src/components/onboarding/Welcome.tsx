import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Appear } from '@/ui/motion';
import { FAN_SIZE } from '@/ui/PhotoFan';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { IconTile } from '@/ui/tiles';
import { Fetching } from '../account/Fetching';
import { useAccount } from '../account/useAccount';
import { ENTER_INVITE, openRestore, openSignIn } from '../shell/navigationActions';
import { MODE_LOOKS, useEnterMode } from './modes';
import { ScenicPhotos } from './ScenicPhotos';

/** The height of the text, the buttons and the status bar. `ScenicPhotos` scales to the remainder. */
const CONTENT_HEIGHT = 530;
const PHOTO_SCALE = { min: 0.7, max: 1.5 };

export function Welcome(): ReactNode {
  const { width, height } = useWindowDimensions();
  const fittingScale = Math.min(
    width / FAN_SIZE.width,
    (height - CONTENT_HEIGHT) / FAN_SIZE.height,
  );
  const photoScale = Math.max(PHOTO_SCALE.min, Math.min(PHOTO_SCALE.max, fittingScale));
  if (useAccount('isFetching')) return <Fetching />;

  return (
    <Screen onBack={false} gap="md" centered>
      <Column justify="center" style={styles.introduction}>
        <Appear>
          <ScenicPhotos scale={photoScale} />
        </Appear>
        <Column gap="xs">
          <Text variant="overline" soft centered>
            Fondays
          </Text>
          <Text role="heading" variant="title" centered>
            {"Keep the days\nyou're fond of"}
          </Text>
        </Column>
      </Column>
      <Text variant="caption" soft centered>
        Choose a journal. You can switch later.
      </Text>
      <Row align="stretch">
        {MODE_LOOKS.map((look) => (
          <ModeCard key={look.mode} {...look} />
        ))}
      </Row>
      <Column gap="xs">
        <Button {...ENTER_INVITE} icon="ticket-outline" variant="secondary" />
        <Row justify="center" wrap gap="none">
          <Button label="Sign in" variant="quiet" compact onPress={openSignIn} />
          <Button label="Restore a backup" variant="quiet" compact onPress={openRestore} />
        </Row>
      </Column>
    </Screen>
  );
}

function ModeCard({ mode, title, detail, icon, tone }: (typeof MODE_LOOKS)[number]): ReactNode {
  const enterMode = useEnterMode();
  return (
    <Column fill>
      <Card fill padding="lg" gap="sm" onPress={() => enterMode(mode)}>
        <Row justify="space-between">
          <IconTile icon={icon} tone={tone} />
          <Icon name="arrow-forward" soft />
        </Row>
        <Column gap="xxs">
          <Text variant="heading">{title}</Text>
          <Text variant="caption" soft>
            {detail}
          </Text>
        </Column>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ introduction: { flexGrow: 1 } });
