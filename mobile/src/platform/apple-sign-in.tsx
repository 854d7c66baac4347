import * as Apple from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { useScheme } from '@/src/lib/theme';

const { WHITE, BLACK } = Apple.AppleAuthenticationButtonStyle;

/** Apple allows no button but its own. */
function Button({ onPress }: { onPress: () => void }) {
  return (
    <Apple.AppleAuthenticationButton
      buttonType={Apple.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={useScheme() === 'dark' ? WHITE : BLACK}
      cornerRadius={28}
      style={{ height: 56 }}
      onPress={onPress}
    />
  );
}

/** Shows Apple's sheet. Null when the user closes it. */
async function authorise(nonce: string) {
  try {
    const requestedScopes = [Apple.AppleAuthenticationScope.EMAIL];
    const { identityToken, authorizationCode } = await Apple.signInAsync({ nonce, requestedScopes });
    return { identityToken: identityToken ?? '', authorizationCode };
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

/** Null where Apple offers no sign-in. */
export const appleSignIn = Platform.OS === 'ios' ? { Button, authorise } : null;
