import { useEffect, useState, type ReactNode } from 'react';
import { VaultGate } from '../vault/VaultGate';

type Answer = (passed: boolean) => void;

export interface VaultCheck {
  /** Asks for the vault check, then does the work with the vault open. Going back skips the work. */
  behindGate(work: () => Promise<void>): Promise<void>;
  /** What to render: the screen, inside the gate while that is up. */
  around(screen: ReactNode): ReactNode;
}

function Passed({ answer, children }: { answer: Answer; children: ReactNode }): ReactNode {
  useEffect(() => answer(true), [answer]);
  return children;
}

export function useVaultCheck(): VaultCheck {
  const [asking, setAsking] = useState<{ answer: Answer }>();
  return {
    behindGate: (work) =>
      new Promise<boolean>((answer) => setAsking({ answer }))
        .then((passed) => (passed ? work() : undefined))
        .finally(() => setAsking(undefined)),
    around: (screen) =>
      asking ? (
        <VaultGate onBack={() => asking.answer(false)}>
          <Passed answer={asking.answer}>{screen}</Passed>
        </VaultGate>
      ) : (
        screen
      ),
  };
}
