import { randomUUID } from 'expo-crypto';
import Apple from 'lucide-react-native/icons/apple';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { useDeviceSettings } from '@/hooks/use-device-settings';
import type { AppleCredentials, AppleSignIn } from '@/services/apple-sign-in';
import { postDevRoute } from '../post-dev-route';
import { getOutcome } from './outcomes';

const LABELS = { en: 'Continue with Apple', fr: 'Continuer avec Apple' };

function FakeAppleButton({ onPress }: { onPress: () => void }): ReactNode {
  const locale = useDeviceSettings((settings) => settings.locale);
  return <Button label={LABELS[locale]} icon={Apple} variant="contrast" onPress={onPress} />;
}

export function createFakeAppleSignIn(apiUrl: string): AppleSignIn {
  return {
    Button: FakeAppleButton,
    isAvailable: async () => getOutcome('appleSignIn') !== 'unavailable',
    async signIn() {
      if (getOutcome('appleSignIn') === 'cancelled') return null;
      if (getOutcome('appleSignIn') === 'failed') throw new Error('The appleSignIn outcome is "failed"');
      const nonce = randomUUID();
      return {
        ...(await postDevRoute<Omit<AppleCredentials, 'nonce'>>(apiUrl, '/dev/apple-credentials', { nonce })),
        nonce,
      };
    },
  };
}
