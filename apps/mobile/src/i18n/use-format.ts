import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useDeviceSettings } from '@/hooks/use-device-settings';
import { createFormatter, type Formatter } from './formatter';

const [systemLocale] = getLocales();

export function useFormat(): Formatter {
  const locale = useDeviceSettings((settings) => settings.locale);
  const units = useDeviceSettings((settings) => settings.units);
  return useMemo(
    () =>
      createFormatter(
        locale,
        units,
        systemLocale.languageCode === locale ? systemLocale.languageTag : locale,
      ),
    [locale, units],
  );
}
