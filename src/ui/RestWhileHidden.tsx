import { useFocusEffect, useIsFocused } from 'expo-router';
import { Activity, useCallback, useState, type ReactNode } from 'react';
import { Platform } from 'react-native';

/**
 * A browser gives a covered screen no size, and a list that measured that would lose its place.
 * So there the list rests, and gets what changed only once its effects are running again.
 */
export function RestWhileHidden({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  const [isAwake, setIsAwake] = useState(true);
  const [held, setHeld] = useState(children);
  useFocusEffect(
    useCallback(() => {
      setIsAwake(true);
      return () => setIsAwake(false);
    }, []),
  );
  if (Platform.OS !== 'web') return children;
  if (isFocused && isAwake && held !== children) setHeld(children);
  return <Activity mode={isFocused ? 'visible' : 'hidden'}>{held}</Activity>;
}
