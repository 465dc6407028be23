import type { ReactNode } from 'react';
import { UNKNOWN_PERSON } from '@/domain/people';
import type { Entry } from '@/domain/records/record';
import { counted } from '@/domain/text';
import { IconButton } from '@/ui/Button';
import { goBack } from '@/ui/navigation';
import { useOverlays } from '@/ui/Overlays';
import { useRemove } from '../records/useRemove';

interface DeletePersonProps {
  person: Entry<'person'>;
  dates: readonly Entry<'dateLog'>[];
  plans: readonly Entry<'plan'>[];
}

/** Asks what becomes of the person's dates and plans, if they have any. */
export function DeletePersonButton({ person, dates, plans }: DeletePersonProps): ReactNode {
  const { ask } = useOverlays();
  const remove = useRemove();
  const held = Object.entries({ date: dates, plan: plans }).filter(([, all]) => all.length > 0);
  const theirs = held.map(([noun]) => `${noun}s`).join(' and ');
  const tally = held.map(([noun, all]) => counted(all.length, noun)).join(' and ');

  async function askAndRemove(): Promise<void> {
    const choice = tally
      ? await ask({
          title: `Delete ${person.data.name}?`,
          message: `You have ${tally} with them. Any that you keep will show as “${UNKNOWN_PERSON}”.`,
          answers: [
            { value: 'keep', label: `Keep the ${theirs}` },
            { value: 'all', label: `Delete ${theirs} too`, variant: 'danger' },
          ],
        })
      : 'keep';
    if (!choice) return;
    const removed = await (choice === 'all'
      ? remove([person, ...dates, ...plans], `Person and their ${theirs} deleted`)
      : remove([person], 'Person deleted'));
    if (removed) goBack();
  }

  return <IconButton label="Delete" icon="trash-outline" onPress={askAndRemove} />;
}
