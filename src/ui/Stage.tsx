import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, useColorScheme, View } from 'react-native';
import { darkTheme, lightTheme, size } from '@/theme/tokens';
import { ThemeContext } from '@/theme/useTheme';
import { Backdrop } from './Backdrop';

/** The ground that the whole app stands on: the system's theme, the backdrop, room for the keyboard. */
export function Stage({ children }: { children: ReactNode }): ReactNode {
  return (
    <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
      <View style={styles.window}>
        <StatusBar style="auto" />
        <Backdrop />
        <KeyboardAvoidingView behavior="padding" style={styles.page}>
          <View style={styles.window}>{children}</View>
        </KeyboardAvoidingView>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  page: { flex: 1, width: '100%', maxWidth: size.page, alignSelf: 'center' },
});
