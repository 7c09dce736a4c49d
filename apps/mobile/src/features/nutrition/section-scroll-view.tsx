import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ExpiredNotice } from '@/features/paywall/expired-notice';

/** The scrolling body of a section of the Nutrition tab. */
export function SectionScrollView({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView>
      <View className="gap-5 px-5 pb-8 pt-4">
        <ExpiredNotice />
        {children}
      </View>
    </ScrollView>
  );
}
