import type { Sex } from '@aplomb/core';
import Lock from 'lucide-react-native/icons/lock';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Ruler from 'lucide-react-native/icons/ruler';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { BodyFigure } from '@/features/projection/body-figure';

const TIPS = [
  { name: 'distance', icon: Ruler },
  { name: 'height', icon: Smartphone },
  { name: 'arms', icon: PersonStanding },
  { name: 'clothing', icon: Shirt },
] as const;

const EXAMPLE_BODY_FAT: Record<Sex, number> = { m: 22, f: 32 };

const FRAME_CORNER_CLASSES = [
  'left-2 top-2 rounded-tl-md border-l-2 border-t-2',
  'right-2 top-2 rounded-tr-md border-r-2 border-t-2',
  'bottom-2 left-2 rounded-bl-md border-b-2 border-l-2',
  'bottom-2 right-2 rounded-br-md border-b-2 border-r-2',
];

/** How to take the photo, and what happens to it. */
export function PhotoGuide({ sex }: { sex: Sex }): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <>
      <Text tone="muted">{t('guide.introduction')}</Text>
      <View className="grow flex-row items-center gap-4">
        <View className="aspect-[9/16] w-1/2 overflow-hidden rounded-[18px] border border-rule">
          <BodyFigure
            sex={sex}
            bodyFat={EXAMPLE_BODY_FAT[sex]}
            accessibilityLabel={t('guide.example')}
            className="flex-1"
          />
          {FRAME_CORNER_CLASSES.map((cornerClasses) => (
            <View key={cornerClasses} className={`absolute size-5 border-accent ${cornerClasses}`} />
          ))}
        </View>
        <View className="flex-1 gap-5">
          {TIPS.map(({ name, icon }) => (
            <View key={name} accessible className="gap-0.5">
              <View className="flex-row items-center gap-2">
                <Icon icon={icon} size={16} tone="accent" />
                <Text variant="overline" tone="accent" className="shrink">
                  {t(`guide.tips.${name}.title`)}
                </Text>
              </View>
              <Text variant="secondary" tone="foreground">
                {t(`guide.tips.${name}.text`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <Notice icon={Lock} title={t('privacy.title')} message={t('privacy.message')} />
    </>
  );
}
