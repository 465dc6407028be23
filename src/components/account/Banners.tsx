import { router, useSegments } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { API_ERRORS } from '@/domain/sync/errors';
import { useApp, useSetting } from '@/state/hooks';
import { useHasOpenJournal, useShownJournal } from '@/state/journalHooks';
import { space } from '@/theme/tokens';
import { Column } from '@/ui/layout';
import { Appear } from '@/ui/motion';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';
import { useOwnJournalQuestion } from '../journals/useOwnJournalQuestion';
import { openExport, openSignIn, START_NEW_JOURNAL } from '../shell/navigationActions';
import { useAccount } from './useAccount';
import { useHeldInvite } from './useHeldInvite';
import { useReturnToSignIn } from './useReturnToSignIn';
import { PHASE_LOOKS, SIGN_IN_MESSAGE } from './words';

type Banner = ComponentProps<typeof Notice>;

// A connection that drops for a moment, or comes back for one, shouldn't move the screen.
const SETTLE_MS = 1200;

/** What the account has to say, wherever the user is. */
export function Banners(): ReactNode {
  useOwnJournalQuestion();
  useHeldInvite();
  useReturnToSignIn();
  const { top } = useSafeAreaInsets();
  // Set-up, sign-in and invites are in no group, and say for themselves how things stand.
  const isInJournal = useSegments()[0]?.startsWith('(');
  const banners = [useSyncBanner(), usePastJournalBanner()].filter((banner) => !!banner);
  if (!isInJournal || banners.length === 0) return null;
  return (
    <Column gap="xs" style={{ paddingTop: top + space.sm, paddingHorizontal: space.xl }}>
      {banners.map((banner) => (
        <Appear key={banner.message} rise={-space.sm}>
          <Notice {...banner} />
        </Appear>
      ))}
    </Column>
  );
}

function useSettled<Value>(value: Value): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}

function useSyncBanner(): Banner | undefined {
  const { ask } = useOverlays();
  const phase = useAccount('phase');
  const isOffline = useSettled(phase === 'offline');

  async function exportOrErase(): Promise<void> {
    const choice = await ask({
      title: 'Your account was deleted',
      message: 'Your journal is still on this phone. Export a copy to keep, or erase it here too.',
      answers: [
        { value: 'export', label: 'Export', icon: 'download-outline', variant: 'primary' },
        { value: 'erase', label: 'Erase this phone', variant: 'danger' },
      ],
      dismissLabel: 'Not now',
    });
    if (choice === 'export') openExport();
    if (choice === 'erase') router.navigate('/settings/delete');
  }

  const { icon, tone } = PHASE_LOOKS[phase === 'syncing' ? 'offline' : phase];
  switch (phase) {
    case 'signedOut':
      return {
        icon,
        tone,
        message: SIGN_IN_MESSAGE,
        action: { label: 'Sign in', onPress: openSignIn },
      };
    case 'accountDeleted':
      return {
        icon,
        tone,
        message: API_ERRORS.account_deleted[1],
        action: { label: 'Options', onPress: exportOrErase },
      };
    case 'offline':
    case 'syncing':
      return isOffline ? { icon, tone, message: 'Offline — changes will sync' } : undefined;
    default:
      return undefined;
  }
}

function usePastJournalBanner(): Banner | undefined {
  const { visiting } = useApp();
  const journal = useShownJournal();
  const hasOpenJournal = useHasOpenJournal();
  if (useSetting('mode') !== 'couple' || !journal?.readOnly) return undefined;

  function leave(): void {
    visiting.setState({ journalId: null });
    router.dismissTo('/home');
  }

  const isNews = !hasOpenJournal && journal.linkState === 'unlinked';
  return {
    icon: 'albums-outline',
    tone: 'lilac',
    message: isNews ? 'Unlinked and read-only' : 'This past journal is read-only',
    action: hasOpenJournal
      ? { label: 'Leave', onPress: leave }
      : { ...START_NEW_JOURNAL, label: 'New journal' },
  };
}
