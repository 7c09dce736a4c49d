import type { SetCounts } from '@aplomb/core';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/button';
import { goBack } from '@/components/ui/header';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { updateDeviceSettings, useDeviceSettings } from '@/hooks/use-device-settings';

interface PlayerHeaderProps extends SetCounts {
  onOpenOverview: () => void;
  onFinish: () => void;
}

export function PlayerHeader({
  completedSetCount,
  plannedSetCount,
  onOpenOverview,
  onFinish,
}: PlayerHeaderProps): ReactNode {
  const { t } = useTranslation('session');
  const isSoundEnabled = useDeviceSettings((settings) => settings.isSoundEnabled);
  const setCountText = t('header.sets', { count: completedSetCount, total: plannedSetCount });

  return (
    <View>
      <View className="h-[52px] flex-row items-center px-2">
        <IconButton icon={ChevronDown} label={t('header.minimize')} onPress={goBack} className="mr-11" />
        <Touchable
          label={t('header.overview', { sets: setCountText })}
          onPress={onOpenOverview}
          className="flex-1 items-center justify-center"
        >
          <View className="flex-row items-center gap-2 rounded-full border border-accent/40 bg-accent/10 px-3.5 py-1.5">
            <Icon icon={ListChecks} size={15} tone="accent" />
            <Text variant="data" tone="accent" maxFontSizeMultiplier={1.2}>
              {setCountText}
            </Text>
          </View>
        </Touchable>
        <Touchable
          role="switch"
          label={t('header.sound')}
          aria-checked={isSoundEnabled}
          onPress={() => updateDeviceSettings({ isSoundEnabled: !isSoundEnabled })}
          className="size-11 items-center justify-center"
        >
          <Icon
            icon={isSoundEnabled ? Volume2 : VolumeX}
            size={22}
            tone={isSoundEnabled ? 'foreground' : 'muted'}
          />
        </Touchable>
        <Touchable
          label={t('header.finish')}
          onPress={onFinish}
          className="size-11 items-center justify-center"
        >
          <Icon icon={Flag} size={21} />
        </Touchable>
      </View>
      <ProgressBar
        label={t('header.progress')}
        fraction={completedSetCount / plannedSetCount}
        className="h-[3px] rounded-none"
      />
    </View>
  );
}
