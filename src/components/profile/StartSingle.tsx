import type { ReactNode } from 'react';
import { nameAt } from '@/domain/journals';
import { kinds } from '@/domain/records/kinds';
import { useApp } from '@/state/hooks';
import { useShownJournal } from '@/state/journalHooks';
import { startSingleJournal } from '@/state/setUp';
import { Illustration } from '@/ui/Illustration';
import { useGoHome } from '@/ui/navigation';
import { Screen } from '@/ui/Screen';
import { SubmitButton } from '../editor/SubmitButton';
import { useFields } from '../editor/useFields';
import { ProfileFields } from './ProfileFields';

export function StartSingle(): ReactNode {
  const app = useApp();
  const goHome = useGoHome();
  const journal = useShownJournal();
  const displayName = journal ? nameAt(journal.couple.data.names, journal.seat) : '';
  const form = useFields({
    initial: { displayName, currency: app.services.system.region.currency },
    schema: kinds.profile.schema,
    onSubmit: (profile) => startSingleJournal(app, profile).then(goHome),
  });
  return (
    <Screen title="About you" gap="lg" footer={<SubmitButton label="Continue" form={form} />}>
      <Illustration icon="person-outline" tone="lilac" />
      <ProfileFields form={form} />
    </Screen>
  );
}
