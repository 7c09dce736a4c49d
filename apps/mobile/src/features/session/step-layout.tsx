import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** footer stays within reach of the thumb. The content above it scrolls only with large text or a keyboard. */
export function StepLayout({ footer, children }: { footer: ReactNode; children: ReactNode }): ReactNode {
  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerClassName="grow gap-3 px-5 pt-3">
        {children}
      </ScrollView>
      <View className="gap-3 px-5 py-3">{footer}</View>
    </>
  );
}
