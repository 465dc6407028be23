import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { counted } from '@/domain/text';
import { useVault } from '@/state/vault/hooks';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';

const KEY_NOTICE = { tone: 'cream', icon: 'key-outline' } as const;
const ENTER_CODE = { label: 'Enter code', onPress: () => router.navigate('/vault/enter-code') };
const GET_CODE = { label: 'Get code', onPress: () => router.navigate('/vault/recovery-code') };

const MISSING_KEY_EXPLANATION = {
  title: "The key isn't on this phone",
  message:
    "It didn't come over when this phone was restored or set up. If you still have the old phone, turn on cloud sync there and save a recovery code, or export your vault from it. The locked photos stay here untouched, and you can add new ones.",
  answers: [],
  dismissLabel: 'OK',
};

/** The most urgent problem with the vault's keys, if there is one. */
export function VaultNotice(): ReactNode {
  const { needsCode, isCodeSaved, isSyncOn, recoverableCount, unrecoverableCount, localOnlyCount } =
    useVault();
  const { ask } = useOverlays();
  if (needsCode) {
    const message = isCodeSaved
      ? `${counted(recoverableCount, 'photo needs', 'photos need')} your other recovery code.`
      : 'This phone needs your recovery code.';
    return <Notice {...KEY_NOTICE} message={message} action={ENTER_CODE} />;
  }
  if (isSyncOn && !isCodeSaved && localOnlyCount > 0) {
    return (
      <Notice
        {...KEY_NOTICE}
        message="These stay on this phone until you save a recovery code."
        action={GET_CODE}
      />
    );
  }
  if (unrecoverableCount === 0) return null;
  return (
    <Notice
      {...KEY_NOTICE}
      message={`${counted(unrecoverableCount, 'photo')} can't be opened on this phone.`}
      action={{ label: 'Why?', onPress: () => ask(MISSING_KEY_EXPLANATION) }}
    />
  );
}

/** For the sync screen, whose status leaves out vault photos that have no recovery code. */
export function UnsyncedVaultNotice(): ReactNode {
  const { isSyncOn, isCodeSaved, localOnlyCount } = useVault();
  if (!isSyncOn || isCodeSaved || localOnlyCount === 0) return null;
  return (
    <Notice
      {...KEY_NOTICE}
      message="Your vault doesn't sync until it has a recovery code."
      action={{ label: 'Set up', onPress: () => router.navigate('/vault') }}
    />
  );
}
