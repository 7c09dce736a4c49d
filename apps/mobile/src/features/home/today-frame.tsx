import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Text, type Tone } from '@/components/ui/text';

interface TodayFrameProps {
  overline: string;
  tone?: Tone;
  title: string;
  details: string;
  picture: ReactNode;
  children: ReactNode;
}

export function TodayFrame({
  overline,
  tone = 'accent',
  title,
  details,
  picture,
  children,
}: TodayFrameProps): ReactNode {
  return (
    <Card variant="featured">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text variant="overline" tone={tone} className="tracking-[1px]">
            {overline}
          </Text>
          <Text variant="title" role="heading" maxFontSizeMultiplier={1.1} className="leading-[37px]">
            {title}
          </Text>
          <Text variant="secondary">{details}</Text>
        </View>
        <View className="w-[42%]">{picture}</View>
      </View>
      {children}
    </Card>
  );
}
