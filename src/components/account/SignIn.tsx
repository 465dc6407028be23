import { useNavigation } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { SIGN_IN_CODE_LENGTH, email as emailAddress } from '@/domain/sync/protocol';
import type { OtherAccount } from '@/state/account/signIn';
import { useApp } from '@/state/hooks';
import { ListGroup, ListRow } from '@/ui/ListRow';
import { goBack } from '@/ui/navigation';
import { useOverlays } from '@/ui/Overlays';
import { useAttempt } from '@/ui/useAttempt';
import { OneFieldScreen } from './OneFieldScreen';
import { SwitchAccount, useSwitchAccount } from './SwitchAccount';
import { SyncBenefits } from './SyncBenefits';
import { useAccount } from './useAccount';
import { SIGN_IN_MESSAGE } from './words';

export function SignIn(): ReactNode {
  const { account, settings } = useApp();
  const { toast } = useOverlays();
  const navigation = useNavigation();
  const switchAccount = useSwitchAccount();
  const [email, setEmail] = useState(useAccount('email') ?? '');
  const [step, setStep] = useState<'email' | 'code' | OtherAccount>('email');

  async function sendCode(typed: string): Promise<void> {
    await account.requestCode(typed);
    setEmail(emailAddress.parse(typed));
    setStep('code');
  }

  async function signIn(code: string): Promise<void> {
    const other = await account.signIn(email, code);
    const isSetUp = settings.getState().mode !== null;
    if (!navigation.isFocused()) return other?.cancel();
    // Before set-up, the earlier account has nothing here to lose.
    if (other) return isSetUp ? setStep(other) : switchAccount(other);
    const { heldInvite, isFetching } = account.status.getState();
    if (!isSetUp && !heldInvite && !isFetching) {
      toast("You're signed in. There's no journal here yet, so let's start one.");
    }
    goBack();
  }

  if (step === 'email') return <EmailStep email={email} onSubmit={sendCode} />;
  if (step === 'code') {
    return <CodeStep email={email} onSubmit={signIn} onBack={() => setStep('email')} />;
  }
  return <SwitchAccount email={email} other={step} />;
}

interface StepProps {
  email: string;
  onSubmit(typed: string): Promise<void>;
}

const FIRST_TIME = {
  heading: 'No password needed',
  message: "We'll email you a code. If you're new here, that also makes your account.",
};
const AGAIN = {
  heading: SIGN_IN_MESSAGE,
  message: 'This phone was signed out. Your journal and any unsent changes are safe here.',
};

function EmailStep({ email, onSubmit }: StepProps): ReactNode {
  const wasSignedOut = useAccount('phase') === 'signedOut';
  return (
    <OneFieldScreen
      title="Sign in"
      intro={{ icon: 'mail-outline', tone: 'sky', ...(wasSignedOut ? AGAIN : FIRST_TIME) }}
      field={{
        label: 'Email',
        placeholder: 'you@example.com',
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
      }}
      initial={email}
      submitLabel="Send code"
      onSubmit={onSubmit}
    >
      {!wasSignedOut && <SyncBenefits />}
    </OneFieldScreen>
  );
}

function CodeStep({ email, onSubmit, onBack }: StepProps & { onBack(): void }): ReactNode {
  const { account } = useApp();
  const { toast } = useOverlays();
  const { run, busy } = useAttempt();
  const resend = () =>
    run(async () => {
      await account.requestCode(email);
      toast('A new code is on its way');
    });
  return (
    <OneFieldScreen
      title="Sign in"
      onBack={onBack}
      intro={{
        icon: 'mail-open-outline',
        tone: 'sage',
        heading: 'Check your email',
        message: `We sent ${SIGN_IN_CODE_LENGTH} digits to ${email}. They work for 10 minutes.`,
      }}
      field={{ label: 'Code', code: true, inputMode: 'numeric', autoComplete: 'one-time-code' }}
      submitLabel="Sign in"
      onSubmit={onSubmit}
    >
      <ListGroup>
        <ListRow
          title="Send a new code"
          detail={busy ? 'Sending…' : 'Look in your spam folder first'}
          icon="refresh-outline"
          onPress={resend}
        />
        <ListRow title="Use another email" icon="at-outline" onPress={onBack} />
      </ListGroup>
    </OneFieldScreen>
  );
}
