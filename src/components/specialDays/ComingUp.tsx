import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { OCCASIONS_IN_VIEW } from '@/domain/specialDays';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListRow';
import { LoadState } from '@/ui/LoadState';
import { Section } from '@/ui/Section';
import { addAction } from '../records/kindLooks';
import { OccasionRow } from './OccasionRow';
import { useOccasions } from './useOccasions';

export function ComingUp(): ReactNode {
  const { coming, loading } = useOccasions();
  return (
    <Section
      title="Special days"
      action={{ label: 'See all', onPress: () => router.navigate('/special-days') }}
    >
      {loading.status !== 'loading' && <LoadState {...loading} />}
      <ListGroup>
        {coming.slice(0, OCCASIONS_IN_VIEW).map((occasion) => (
          <OccasionRow key={occasion.id} {...occasion} />
        ))}
        <Button {...addAction('specialDay')} variant="quiet" compact />
      </ListGroup>
    </Section>
  );
}
