import type { Locale, UnitSystem } from '@aplomb/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface DeviceSettings {
  /** While a user is signed in, locale and units mirror the account's preferences. */
  locale: Locale;
  units: UnitSystem;
  isSoundEnabled: boolean;
  isExactAlarmNoticeDismissed: boolean;
  notifPermission: 'granted' | 'denied' | 'undetermined';
}

function getDefaultSettings(): DeviceSettings {
  const [systemLocale] = getLocales();
  return {
    locale: systemLocale.languageCode === 'fr' ? 'fr' : 'en',
    units: systemLocale.measurementSystem === 'us' ? 'lb' : 'kg',
    isSoundEnabled: true,
    isExactAlarmNoticeDismissed: false,
    notifPermission: 'undetermined',
  };
}

export const useDeviceSettings = create<DeviceSettings>()(
  persist(getDefaultSettings, {
    name: 'device-settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateDeviceSettings(changes: Partial<DeviceSettings>): void {
  useDeviceSettings.setState(changes);
}
