import type { ReactNode } from 'react';
import type { Question } from '@/domain/game/questions';
import { Chip } from '@/ui/Chip';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CATEGORY_LOOKS } from './looks';

export function QuestionHeading({ question }: { question: Question }): ReactNode {
  return (
    <Column>
      <Row>
        <Chip {...CATEGORY_LOOKS[question.category]} />
      </Row>
      <Text role="heading" aria-level={2} variant="figure">
        {question.text}
      </Text>
    </Column>
  );
}
