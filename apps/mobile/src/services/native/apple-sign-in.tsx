import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import type { AppleCredentials, AppleSignIn } from '../apple-sign-in';

function AppleButton({ onPress }: { onPress: () => void }): ReactNode {
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={14}
      style={{ height: 56 }}
      onPress={onPress}
    />
  );
}

async function signIn(): Promise<AppleCredentials | null> {
  const nonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken || !authorizationCode)
      throw new Error('Apple returned no identityToken or authorizationCode');
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

export function createNativeAppleSignIn(): AppleSignIn {
  return { isAvailable: AppleAuthentication.isAvailableAsync, signIn, Button: AppleButton };
}
