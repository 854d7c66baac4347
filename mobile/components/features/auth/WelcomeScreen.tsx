import { useState } from 'react';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function WelcomeScreen() {
  const [{ email, codeSent }, setStep] = useState({ email: '', codeSent: false });
  return codeSent ? (
    <CodeStep email={email} onBack={() => setStep({ email, codeSent: false })} />
  ) : (
    <EmailStep initialEmail={email} onSent={(sentTo) => setStep({ email: sentTo, codeSent: true })} />
  );
}
