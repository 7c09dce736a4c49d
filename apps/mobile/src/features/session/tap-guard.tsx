import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

export const TAP_GUARD_MS = 350;

/** Ignores touches briefly after stepKey changes, so that the second tap of a double tap cannot press the next step. */
export function TapGuard({ stepKey, children }: { stepKey: string; children: ReactNode }): ReactNode {
  const [settledKey, setSettledKey] = useState(stepKey);
  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(stepKey), TAP_GUARD_MS);
    return () => clearTimeout(timer);
  }, [stepKey]);

  return (
    <View className="flex-1 bg-background" pointerEvents={settledKey === stepKey ? 'auto' : 'none'}>
      {children}
    </View>
  );
}
