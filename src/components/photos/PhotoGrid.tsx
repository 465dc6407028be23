import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';

/** Lays a record's photos out in equal columns. */
export function PhotoGrid({
  columns = 3,
  children,
}: {
  columns?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.map(children, (photo) => (
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>
          {photo}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { padding: space.xs },
});
