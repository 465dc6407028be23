import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { counted } from '@/domain/text';
import { useVault } from '@/state/vault/hooks';
import { Notice } from '@/ui/Notice';
import { useOverlays } from '@/ui/Overlays';

const WHY_STRANDED = {
  title: "The key isn't on this phone",
  message:
    "It didn't come along when this phone was restored or set up. If you still have the old phone, turn on cloud sync there and save a recovery code, or export your vault from it. The sealed photos stay here untouched, and you can add new ones.",
  answers: [],
  dismissLabel: 'OK',
};

/** The most pressing thing to know about the vault's keys, if there is one. */
export function VaultNotice(): ReactNode {
  const { photos, wantsCode, stranded, isCodeSaved, isSyncOn } = useVault();
  const { ask } = useOverlays();
  const look = { tone: 'cream', icon: 'key-outline' } as const;
  if (wantsCode) {
    return (
      <Notice
        {...look}
        message="This phone needs your recovery code."
        action={{ label: 'Enter code', onPress: () => router.navigate('/vault/enter-code') }}
      />
    );
  }
  if (isSyncOn && !isCodeSaved && photos.length > stranded) {
    return (
      <Notice
        {...look}
        message="These stay on this phone until you save a recovery code."
        action={{ label: 'Get code', onPress: () => router.navigate('/vault/recovery-code') }}
      />
    );
  }
  return (
    stranded > 0 && (
      <Notice
        {...look}
        message={`${counted(stranded, 'photo')} can't be opened on this phone.`}
        action={{ label: 'Why?', onPress: () => ask(WHY_STRANDED) }}
      />
    )
  );
}
