import type { ReactNode } from 'react';
import { Text } from './Text';

/** A heading above a line or two of text. The parent column sets the gap. */
export function CenteredMessage({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <>
      <Text role="heading" aria-level={2} variant="figure" centered>
        {title}
      </Text>
      <Text soft centered>
        {message}
      </Text>
    </>
  );
}
