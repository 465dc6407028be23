import type { ReactNode } from 'react';
import { inviteMessage } from '@/domain/invites';
import { useApp } from '@/state/hooks';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useAttempt } from '@/ui/useAttempt';
import { useAccount, useSetSync } from '../account/useAccount';
import { ENTER_INVITE, START_NEW_JOURNAL } from '../shell/navigationActions';
import { InviteCard } from './InviteCard';
import { LinkButton } from './LinkButton';
import { TwoOfYouCard } from './TwoOfYouCard';
import { useLink, type Link } from './useLink';
import { WhatIsShared } from './WhatIsShared';

const TITLE = 'Partner link';

const enterInviteButton = <Button {...ENTER_INVITE} variant="quiet" />;

export function PartnerLink(): ReactNode {
  const link = useLink();
  if (link) return link.linkState === 'linked' ? <Linked link={link} /> : <Inviting link={link} />;
  return (
    <Screen title={TITLE} centered footer={enterInviteButton}>
      <EmptyState
        icon="link-outline"
        tone="lilac"
        title="Not linked"
        message="What you had is kept under Past journals. A new link always begins with a new journal."
        action={START_NEW_JOURNAL}
      />
    </Screen>
  );
}

function Inviting({ link }: { link: Link }): ReactNode {
  const { account, services } = useApp();
  const { toast } = useOverlays();
  const { run, busy } = useAttempt();
  const sharing = useAttempt();
  const cancelling = useAttempt();
  const { invite, partner } = link;
  const isInvited = link.linkState === 'invited';
  const cancel = () =>
    cancelling.run(() => account.cancelInvite().then(() => toast('Invite cancelled')));

  const footer = (
    <>
      {invite ? (
        <LinkButton
          label="Share invite"
          icon="share-outline"
          onPress={() => sharing.run(() => services.documents.shareText(inviteMessage(invite)))}
        />
      ) : (
        <LinkButton label="Create invite" busy={busy} onPress={() => run(account.invite)} />
      )}
      {isInvited ? (
        <Button label="Cancel invite" variant="quiet" busy={cancelling.busy} onPress={cancel} />
      ) : (
        enterInviteButton
      )}
    </>
  );
  return (
    <Screen title={TITLE} gap="sm" footer={footer}>
      {isInvited && !invite && !busy && (
        <Notice
          tone="cream"
          message={
            link.hasExpired
              ? 'Your invite has expired. Create a new one.'
              : 'You made an invite on another device. A new one takes its place.'
          }
        />
      )}
      {invite ? (
        <InviteCard invite={invite} partner={partner} />
      ) : (
        <TwoOfYouCard
          link={link}
          title={`Invite ${partner}`}
          message="You'll both add to this journal, and your purchase covers the two of you."
        />
      )}
      <WhatIsShared title="They will see" />
    </Screen>
  );
}

function Linked({ link }: { link: Link }): ReactNode {
  const { account } = useApp();
  const { ask } = useOverlays();
  const { run, busy } = useAttempt();
  const setSync = useSetSync();
  const isSyncOff = useAccount('phase') === 'off';
  const isOwner = link.seat === 'owner';

  async function unlink(): Promise<void> {
    const isSure = await ask({
      title: `Unlink from ${link.partner}?`,
      message: `You each keep a read-only copy of this journal, photos included, under Past journals. ${isOwner ? 'Your purchase stops covering them' : 'Their purchase stops covering you'}. This can't be undone.`,
      answers: [{ value: true, label: 'Unlink', variant: 'danger' }],
    });
    if (isSure) await run(account.unlink);
  }

  return (
    <Screen title={TITLE} gap="sm">
      {isSyncOff && (
        <Notice
          tone="cream"
          message="Sync is off, so neither of you sees what the other adds."
          action={{ label: 'Turn on', onPress: () => setSync(true) }}
        />
      )}
      <TwoOfYouCard
        link={link}
        title={`Linked with ${link.partner}`}
        message={`You both add to this journal. ${isOwner ? 'Your' : 'Their'} purchase covers the two of you.`}
      />
      <WhatIsShared title="You both see" />
      <Section title="Stop sharing">
        <ListGroup>
          <ListRow
            title="Unlink"
            detail={busy ? 'Unlinking…' : 'You each keep a read-only copy'}
            icon="unlink-outline"
            tone="danger"
            onPress={unlink}
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
