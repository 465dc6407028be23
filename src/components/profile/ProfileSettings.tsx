import type { ReactNode } from 'react';
import { PERSONAL } from '@/domain/journals';
import { PROFILE_ID } from '@/domain/records/kinds';
import { RecordEditor } from '../editor/RecordEditor';
import { ProfileFields } from './ProfileFields';

export function ProfileSettings(): ReactNode {
  return (
    <RecordEditor
      title="Name and currency"
      kind="profile"
      journalId={PERSONAL}
      id={PROFILE_ID}
      toValues={(data) => data ?? { displayName: '', currency: '' }}
    >
      {(form) => <ProfileFields form={form} />}
    </RecordEditor>
  );
}
