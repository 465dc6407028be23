import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { inviteCodeIn } from '@/domain/invites';
import { OneFieldScreen } from '../account/OneFieldScreen';
import { Points } from '../account/Points';

export function EnterInvite(): ReactNode {
  return (
    <OneFieldScreen
      title="Join your partner"
      intro={{
        icon: 'ticket-outline',
        tone: 'blush',
        heading: 'Enter your invite',
        message: 'Type the code, or paste the link or the whole message.',
      }}
      field={{
        label: 'Invite code',
        code: true,
        autoCapitalize: 'characters',
        autoComplete: 'off',
      }}
      submitLabel="Continue"
      onSubmit={async (typed) => router.navigate(`/invite/${inviteCodeIn(typed)}`)}
    >
      <Points
        title="No invite yet?"
        tone="lilac"
        points={[['link-outline', 'Your partner can create one in Settings, under Partner link']]}
      />
    </OneFieldScreen>
  );
}
