import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { groupedCode } from '@/domain/invites';
import type { Invite } from '@/domain/sync/protocol';
import { lightTheme, onPhoto, radius, space } from '@/theme/tokens';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useMomentInWords } from '../account/words';

const QR_SIDE = 164;

export function InviteCard({ invite, partner }: { invite: Invite; partner: string }): ReactNode {
  const inWords = useMomentInWords();
  return (
    <Card hero>
      <Column align="center">
        <Chip icon="time-outline" tone="cream" label={`Waiting for ${partner}`} />
        {/* Dark on white in either theme, which is what cameras read best. */}
        <View accessible role="img" aria-label="QR code of the invite link" style={styles.paper}>
          <QRCode value={invite.url} size={QR_SIDE} color={lightTheme.text} />
        </View>
        <Text variant="title" centered selectable>
          {groupedCode(invite.code)}
        </Text>
        <Text variant="caption" soft centered>
          They can scan this with their camera, type the code or open your link. It works once,
          until {inWords(invite.expiresAt)}.
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { padding: space.xl, borderRadius: radius.photo, backgroundColor: onPhoto.text },
});
