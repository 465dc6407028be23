import { failedWith } from '@/services/backend/backend';
import { eraseLocalData } from '@/state/backup/eraseLocalData';
import { useApp } from '@/state/hooks';
import { useOverlays } from '@/ui/Overlays';
import { openSignIn } from '../shell/navigationActions';

export const LOCAL_ONLY_MESSAGES = {
  offline: "Fondays can't reach the server, so only this phone can be wiped.",
  signedOut: "You're signed out, so only this phone can be wiped.",
};

/** Deletes the account, then the device's data. If the account can't be deleted, it asks first. */
export function useDeleteAllData(): () => Promise<void> {
  const app = useApp();
  const { ask } = useOverlays();

  async function confirmLocalErase(isSignedOut: boolean): Promise<boolean> {
    const answer = await ask({
      title: 'Wipe only this phone?',
      message: `${LOCAL_ONLY_MESSAGES[isSignedOut ? 'signedOut' : 'offline']} Your account, its cloud copy and any partner link would stay until you sign in and delete them.`,
      answers: [
        ...(isSignedOut ? [{ value: 'signIn', label: 'Sign in' }] : []),
        { value: 'erase', label: 'Wipe this phone', variant: 'danger' },
      ],
    });
    if (answer === 'signIn') openSignIn();
    return answer === 'erase';
  }

  return async () => {
    try {
      await app.account.deleteAccount();
    } catch (error) {
      if (!failedWith(error, 'unreachable', 'signed_out')) throw error;
      if (!(await confirmLocalErase(error.code === 'signed_out'))) return;
    }
    await eraseLocalData(app);
  };
}
