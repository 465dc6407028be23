import { router } from 'expo-router';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { Illustration } from '@/ui/Illustration';
import { Row } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { useOverlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { SubmitButton } from '../editor/SubmitButton';
import { useFields } from '../editor/useFields';
import { VAULT_LOOK } from '../lock/Emblem';

// Its length is checked on sending, so that no error shows while it is still being typed.
const schema = z.object({ code: z.string().trim().min(1, 'Required') });

export function EnterCode({ onDone = goBack }: { onDone?: () => void }): ReactNode {
  const { vault } = useApp().privacy;
  const { ask } = useOverlays();
  const form = useFields({
    initial: { code: '' },
    schema,
    onSubmit: ({ code }) => vault.enterCode(code).then(onDone),
  });

  async function explainLoss(): Promise<void> {
    const wantsNew = await ask({
      title: 'Lost your code?',
      message:
        'Any device that opens your vault can show it again, under the shield button. Without one, nobody can open those photos, not even Fondays. They stay sealed in case it turns up, and a new code protects what you add from now on.',
      answers: [{ value: true, label: 'Get a new code' }],
    });
    if (wantsNew) router.navigate('/vault/recovery-code');
  }

  return (
    <Screen
      title="Open your vault"
      gap="lg"
      footer={<SubmitButton label="Open vault" form={form} />}
    >
      <Illustration {...VAULT_LOOK} />
      <Text soft centered>
        Enter the recovery code that you saved on your other device. This phone asks only once.
      </Text>
      <TextField
        label="Recovery code"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        onSubmitEditing={form.submit}
        {...form.field('code')}
      />
      <Row justify="space-between" wrap>
        <Button label="Lost your code?" variant="quiet" onPress={explainLoss} />
        <Button label="Not now" variant="quiet" onPress={onDone} />
      </Row>
    </Screen>
  );
}
