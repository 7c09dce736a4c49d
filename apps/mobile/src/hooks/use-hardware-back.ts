import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Replaces Android's back action with onBack while isEnabled is true. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(() => {
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
