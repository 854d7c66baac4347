import type { ComponentType } from 'react';
import { Banner, Button } from '@/components/ui';
import { appleSignIn } from '@/src/platform/apple-sign-in';
import { useAbout } from '@/src/services/about';
import { errorMessage } from '@/src/services/api';
import { useAppleSignIn } from '@/src/services/apple';

function Offer({ OwnButton }: { OwnButton: ComponentType<{ onPress: () => void }> }) {
  const about = useAbout();
  const signIn = useAppleSignIn();
  if (!about.data?.appleSignIn) return null;
  if (signIn.isPending) return <Button label="Signing in" variant="secondary" loading />;
  return (
    <>
      {signIn.isError && <Banner tone="wrong" message={errorMessage(signIn.error)} />}
      <OwnButton onPress={() => signIn.mutate()} />
    </>
  );
}

/** Shown on iOS, when the server has Apple's settings. */
export function AppleButton() {
  return appleSignIn && <Offer OwnButton={appleSignIn.Button} />;
}
