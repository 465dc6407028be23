import { router, useNavigation } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { groupedCode } from '@/domain/invites';
import { inviteCode } from '@/domain/sync/protocol';
import { failedWith } from '@/services/backend/backend';
import { useApp } from '@/state/hooks';
import { Button, type Action } from '@/ui/Button';
import { CenteredMessage } from '@/ui/CenteredMessage';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { useGoHome } from '@/ui/navigation';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useAttempt } from '@/ui/useAttempt';
import { useIsShortScreen } from '@/ui/useIsShortScreen';
import { useAccount } from '../account/useAccount';
import { ScenicPhotos } from '../onboarding/ScenicPhotos';
import { useAppSection } from '../shell/useAppSection';
import { LinkButton } from './LinkButton';
import { useLink } from './useLink';

const ANOTHER_CODE = { label: 'Enter another code', onPress: () => router.dismissTo('/join') };

/** Where an invite's link or typed code leads. Nothing is joined without a tap here. */
export function Invitation({ code: given }: { code: string }): ReactNode {
  const { data: code } = inviteCode.safeParse(given);
  return code ? (
    <Question key={code} code={code} />
  ) : (
    <DeadEnd
      title="That link is incomplete"
      message="Ask your partner to send it again, or type the code that came with it."
      action={ANOTHER_CODE}
    />
  );
}

/** Keeps the code for as long as the screen is open, since sign-in means leaving for the mail app. */
function useHold(code: string): void {
  const { account } = useApp();
  const navigation = useNavigation();
  useEffect(() => {
    // If it can't be kept, the link still works.
    const hold = (held: string | null) => void account.holdInvite(held).catch(() => undefined);
    if (!account.status.getState().isSignedIn) hold(code);
    return navigation.addListener('beforeRemove', () => hold(null));
  }, [account, navigation, code]);
}

function Question({ code }: { code: string }): ReactNode {
  const { account, services } = useApp();
  const { run, busy } = useAttempt();
  const goHome = useGoHome();
  const link = useLink();
  const email = useAccount('email');
  const canJoin = useAccount('linkBlocker') === null;
  const [refusal, setRefusal] = useState<string>();
  const isShortScreen = useIsShortScreen();
  useHold(code);

  async function join(): Promise<void> {
    try {
      await account.join(code);
      services.system.haptic('success');
      goHome();
    } catch (error) {
      if (!failedWith(error, 'invite_invalid', 'own_invite', 'already_linked')) throw error;
      setRefusal(error.message);
    }
  }

  if (link?.linkState === 'linked' && !busy) {
    return (
      <DeadEnd
        title={`You're linked with ${link.partner}`}
        message="To join someone else's journal, unlink in Settings first."
      />
    );
  }
  if (refusal) {
    return <DeadEnd title="That invite didn't work" message={refusal} action={ANOTHER_CODE} />;
  }

  const footer = (
    <>
      {canJoin && (
        <Text variant="caption" soft centered>
          Signed in as {email}
        </Text>
      )}
      <LinkButton label="Join" busy={busy} onPress={() => run(join)} />
      <Button label="Not now" variant="quiet" disabled={busy} onPress={goHome} />
    </>
  );
  return (
    <Screen overline="Invite" title={groupedCode(code)} gap="xl" centered footer={footer}>
      {!isShortScreen && <ScenicPhotos scale={1.2} />}
      <Column gap="sm">
        <CenteredMessage
          title="Join your partner's journal?"
          message="You'll both see and add to it, and their purchase covers you. Join only if you know who sent this."
        />
      </Column>
      {link && link.linkState !== 'linked' && (
        <Notice
          tone="cream"
          message="Your own journal becomes a past one. None of it is shared unless you say so."
        />
      )}
    </Screen>
  );
}

function DeadEnd(words: { title: string; message: string; action?: Action }): ReactNode {
  const label = useAppSection() === 'welcome' ? 'Back to set-up' : 'Back to my journal';
  const footer = <Button label={label} variant="secondary" onPress={useGoHome()} />;
  return (
    <Screen title="Invite" centered footer={footer}>
      <EmptyState icon="ticket-outline" tone="cream" {...words} />
    </Screen>
  );
}
