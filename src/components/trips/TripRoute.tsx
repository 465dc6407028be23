import type { ReactNode } from 'react';
import { View } from 'react-native';
import { coordinatesInWords } from '@/domain/coordinates';
import type { DataOf } from '@/domain/records/kinds';
import { radius, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Card } from '@/ui/Card';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

/** The places in order, as stops along a line. */
export function TripRoute({ places }: Pick<DataOf<'trip'>, 'places'>): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      <View role="list">
        {places.map(({ name, lat, lng }, index) => {
          const isLast = index === places.length - 1;
          return (
            <Row key={index} role="listitem" align="stretch">
              <Column gap="none" align="center">
                <StopMarker number={index + 1} />
                {!isLast && <View style={styles.leg} />}
              </Column>
              <Column fill gap="xxs" style={[styles.stop, !isLast && styles.beforeNext]}>
                <Text variant="strong">{name}</Text>
                {lat !== null && lng !== null && (
                  <Text variant="caption" soft selectable>
                    {coordinatesInWords(lat, lng)}
                  </Text>
                )}
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

function StopMarker({ number }: { number: number }): ReactNode {
  return (
    <View style={useStyles().marker}>
      <Text variant="label" tone="sage" allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  marker: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: theme.tones.sage.fill,
  },
  leg: {
    flex: 1,
    width: 2,
    marginVertical: space.xs,
    borderRadius: 1,
    opacity: 0.3,
    backgroundColor: theme.tones.sage.text,
  },
  stop: { paddingTop: space.xs },
  beforeNext: { minHeight: 58, paddingBottom: space.lg },
}));
