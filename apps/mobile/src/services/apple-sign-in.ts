import type { ComponentType } from 'react';

export interface AppleCredentials {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce. The identity token holds its SHA-256 digest. */
  nonce: string;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  signIn(): Promise<AppleCredentials | null>;
  /** App Review requires Apple's own button, which only iOS can draw. */
  Button: ComponentType<{ onPress: () => void }>;
}
