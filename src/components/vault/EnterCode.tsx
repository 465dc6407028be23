import { router } from 'expo-router';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { RECOVERY_CODE_LENGTH } from '@/domain/recoveryCode';
import { useApp } from '@/state/hooks';
import { useVault } from '@/state/vault/hooks';
import { Button } from '@/ui/Button';
import { Illustration } from '@/ui/Illustration';
import { goBack } from '@/ui/navigation';
import { useOverlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { useIsShortScreen } from '@/ui/useIsShortScreen';
import { useFields } from '../editor/useFields';
import { VAULT_ICON } from '../lock/icons';

// `vault.enterCode` checks the length, so that no error shows while the code is still being typed.
const schema = z.object({ code: z.string().trim().min(1, 'Required') });

export function EnterCode({ onDone = goBack }: { onDone?: () => void }): ReactNode {
  const { vault } = useApp().privacy;
  const { isCodeSaved } = useVault();
  const { ask } = useOverlays();
  const isShortScreen = useIsShortScreen();
  const form = useFields({
    initial: { code: '' },
    schema,
    onSubmit: ({ code }) => vault.enterCode(code).then(onDone),
  });
  const codeField = form.field('code');

  async function explainLostCode(): Promise<void> {
    const wantsNewCode = await ask({
      title: 'Lost your code?',
      message:
        'A device that still opens your vault shows it under the shield button. Otherwise those photos stay locked, even to Fondays, until the code turns up.',
      answers: isCodeSaved ? [] : [{ value: true, label: 'Get a code for new photos' }],
      dismissLabel: 'Close',
    });
    if (wantsNewCode) router.navigate('/vault/recovery-code');
  }

  const footer = (
    <>
      <Button label="Open vault" {...form.submitButton} />
      <Button label="Not now" variant="quiet" onPress={onDone} />
    </>
  );
  return (
    <Screen title="Open your vault" gap="lg" footer={footer}>
      {!isShortScreen && <Illustration {...VAULT_ICON} />}
      <Text soft centered={!isShortScreen}>
        Enter the code you saved when your vault began to sync. This phone asks only once.
      </Text>
      <TextField
        label="Recovery code"
        placeholder={`${RECOVERY_CODE_LENGTH} letters and digits`}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...codeField}
        error={codeField.error ?? form.failure}
      />
      <Button label="Lost your code?" variant="quiet" compact onPress={explainLostCode} />
    </Screen>
  );
}
