// Sheets and toasts are drawn in the app's own tree. A native modal would sit above the lock screen.
import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Sheet, type Question } from './Sheet';
import { Toast, type ToastProps } from './Toast';

interface OverlayControls {
  /** Gives the chosen answer's value, or undefined if the sheet was dismissed. */
  ask<const Answer>(question: Question<Answer>): Promise<Answer | undefined>;
  toast(message: string, action?: Action): void;
}

const OverlayContext = createContext<OverlayControls | null>(null);

export function useOverlays(): OverlayControls {
  const controls = useContext(OverlayContext);
  if (!controls) throw new Error('useOverlays was called outside <Overlays>.');
  return controls;
}

export function Overlays({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<ReactNode[]>([]);
  const [toast, setToast] = useState<ToastProps>();
  const controls = useMemo<OverlayControls>(
    () => ({
      ask: (question) =>
        new Promise((resolve) => {
          const sheet: ReactNode = (
            <Sheet
              key={question.title}
              {...question}
              onClose={(answer) => {
                setSheets((waiting) => waiting.filter((other) => other !== sheet));
                resolve(answer);
              }}
            />
          );
          setSheets((waiting) => [...waiting, sheet]);
        }),
      toast: (message, action) => setToast({ message, action, onClose: () => setToast(undefined) }),
    }),
    [],
  );
  return (
    <OverlayContext value={controls}>
      <View aria-hidden={sheets.length > 0} collapsable={false} style={{ flex: 1 }}>
        {children}
        {toast && <Toast key={toast.message} {...toast} />}
      </View>
      {sheets[0]}
    </OverlayContext>
  );
}
