import type { BottomTabBarProps } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { ResumeSessionBar } from '@/features/session/resume-session-bar';

const TABS = [
  { routeName: 'index', labelKey: 'tabs.home', icon: House },
  { routeName: 'plan', labelKey: 'tabs.plan', icon: CalendarDays },
  { routeName: 'progress', labelKey: 'tabs.progress', icon: ChartLine },
  { routeName: 'nutrition', labelKey: 'tabs.nutrition', icon: Utensils },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation();
  const activeRouteName = state.routes[state.index]?.name;
  return (
    <View>
      {activeRouteName !== 'index' && <ResumeSessionBar />}
      <View
        role="tablist"
        className="flex-row border-t border-rule bg-card"
        style={{ paddingBottom: insets.bottom }}
      >
        {TABS.map(({ routeName, labelKey, icon }) => {
          const isActive = routeName === activeRouteName;
          const tone = isActive ? 'accent' : 'muted';
          return (
            <Touchable
              key={routeName}
              role="tab"
              label={t(labelKey)}
              aria-selected={isActive}
              onPress={() => navigation.navigate(routeName)}
              className="h-[58px] flex-1 items-center justify-center gap-1"
            >
              {isActive && <View className="absolute -top-px h-0.5 w-10 rounded-full bg-accent" />}
              <Icon icon={icon} size={21} tone={tone} />
              <Text variant="overline" tone={tone} maxFontSizeMultiplier={1.15} className="tracking-[0.5px]">
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}
