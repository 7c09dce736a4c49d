import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useIsCompact } from './use-is-compact';

/** footer stays within reach of the thumb. The content above it scrolls only with large text or a keyboard. */
export function StepLayout({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  const isCompact = useIsCompact();
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
        <View className={isCompact ? 'grow gap-2.5 px-5 pt-3' : 'grow gap-4 px-5 pt-4'}>{children}</View>
      </ScrollView>
      <View className={isCompact ? 'gap-3 px-5 py-3' : 'gap-4 px-5 py-4'}>{footer}</View>
    </>
  );
}
