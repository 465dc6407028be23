import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { nameAt, SEATS } from '@/domain/journals';
import { seatTone } from '@/theme/tokens';
import { Row } from '@/ui/layout';
import { Avatar } from '@/ui/tiles';

export function CoupleAvatars({ names }: { names: readonly [string, string] }): ReactNode {
  return (
    <Row gap="none">
      {SEATS.map((seat, index) => (
        <View key={seat} style={index > 0 && styles.overlapping}>
          <Avatar name={nameAt(names, seat)} tone={seatTone[seat]} size="small" />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ overlapping: { marginLeft: -6 } });
