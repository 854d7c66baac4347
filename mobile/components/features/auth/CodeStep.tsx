import { signInCode } from '@mba/domain/api/account';
import { LIMITS } from '@mba/domain/limits';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { useEffect, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Screen } from '@/components/layout';
import { Button, CodeInput, IconButton, toast } from '@/components/ui';
import { useEmailSignIn } from '@/src/services/account';
import { errorMessage } from '@/src/services/api';
import { serverNow, useNow } from '@/src/services/server-clock';
import { Headline } from './Headline';

const CODE_LENGTH = 6;
const RESEND_AFTER_MS = 30_000;

function ResendButton({ email, onSent }: { email: string; onSent: () => void }) {
  const resend = useEmailSignIn();
  const [sentAt, setSentAt] = useState(serverNow);
  const waitMs = RESEND_AFTER_MS - Math.max(0, useNow() - sentAt);
  const send = () =>
    resend.mutate(
      { email },
      {
        onSuccess() {
          setSentAt(serverNow());
          toast.success('A new code is on its way.');
          onSent();
        },
        onError: (error) => toast.error(errorMessage(error)),
      },
    );
  return (
    <Button
      variant="ghost"
      size="sm"
      label={waitMs > 0 ? `Send a new code in ${Math.ceil(waitMs / 1000)} s` : 'Send a new code'}
      disabled={waitMs > 0}
      loading={resend.isPending}
      onPress={send}
    />
  );
}

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const signIn = useEmailSignIn();
  const [code, setCode] = useState('');
  const [problem, setProblem] = useState<string>();

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  function submit(digits: string) {
    const checked = signInCode.safeParse(digits);
    setProblem(checked.error?.issues[0]?.message);
    if (!checked.success || signIn.isPending) return;
    signIn.mutate({ email, code: checked.data }, { onError: (error) => setProblem(errorMessage(error)) });
  }

  function type(digits: string) {
    // A seventh digit changes nothing, and must not use up one of the code's tries.
    if (digits === code) return;
    setCode(digits);
    setProblem(undefined);
    if (digits.length === CODE_LENGTH) submit(digits);
  }

  return (
    <Screen className="max-w-[480px] gap-6">
      <IconButton icon={ArrowLeft} label="Change e-mail address" onPress={onBack} />
      <Headline
        title="Check your mail"
        hint={`We sent a six-digit code to ${email}. It works for ${LIMITS.codeMinutes} minutes.`}
      />
      <CodeInput label="Sign-in code" length={CODE_LENGTH} value={code} onChange={type} error={problem} />
      <Button label="Sign in" loading={signIn.isPending} onPress={() => submit(code)} />
      <ResendButton email={email} onSent={() => type('')} />
    </Screen>
  );
}
