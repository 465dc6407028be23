import type { ComponentProps, ReactNode } from 'react';
import * as z from 'zod';
import type { Tone } from '@/theme/tokens';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import type { IconName } from '@/ui/Icon';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import type { FrameProps } from '@/ui/ScreenFrame';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';
import { IconTile } from '@/ui/tiles';
import { useFields } from '../editor/useFields';

interface OneFieldScreenProps extends Pick<FrameProps, 'title' | 'onBack'> {
  intro: { icon: IconName; tone: Tone; heading: string; message: string };
  field: Omit<ComponentProps<typeof TextField>, 'value' | 'onChange'>;
  initial?: string;
  submitLabel: string;
  /** It judges the text. A half-typed address or code is no mistake, so nothing does before. */
  onSubmit(typed: string): Promise<unknown>;
  children?: ReactNode;
}

const ANY_TEXT = z.object({ typed: z.string() });

/** Asks for an address or a code, high enough to stay clear of the keyboard. */
export function OneFieldScreen(props: OneFieldScreenProps): ReactNode {
  const { intro, field, initial = '', submitLabel, onSubmit, children, ...frame } = props;
  const form = useFields({
    initial: { typed: initial },
    schema: ANY_TEXT,
    onSubmit: ({ typed }) => onSubmit(typed),
  });
  return (
    <Screen {...frame} footer={<Button label={submitLabel} {...form.submitButton} />}>
      <Card hero>
        <Row>
          <IconTile icon={intro.icon} tone={intro.tone} />
          <Text role="heading" aria-level={2} variant="heading">
            {intro.heading}
          </Text>
        </Row>
        <Text soft>{intro.message}</Text>
        <TextField
          autoFocus
          autoCorrect={false}
          onSubmitEditing={form.submit}
          {...field}
          {...form.field('typed')}
          error={form.failure}
        />
      </Card>
      {children}
    </Screen>
  );
}
