import { renderHook } from '@testing-library/react-native';
import * as v from 'valibot';

import '@/i18n';
import { useProfileSchema } from '@/features/onboarding/use-profile-form';
import { updateDeviceSettings } from '@/hooks/use-device-settings';
import { TEST_PROFILE } from '@/testing/plan-fixtures';

function listErrors(startWeight: string): string[] {
  updateDeviceSettings({ locale: 'en', units: 'kg' });
  const { result } = renderHook(() => useProfileSchema(TEST_PROFILE));
  const { issues = [] } = v.safeParse(result.current, {
    sex: 'm',
    age: '30',
    height: { main: '180', inches: '' },
    startWeight,
    targetWeight: '75',
    activityLevel: 3,
    maxPushUps: '',
    maxPullUps: '',
    maxSquats: '',
  });
  return issues.map(({ message }) => message);
}

describe('the start weight of an edited profile', () => {
  it.each(['30', '250'])('accepts %s kg', (text) => {
    expect(listErrors(text)).toEqual([]);
  });

  it.each(['-5', '29.9', '250.1'])('rejects %s kg with the range', (text) => {
    expect(listErrors(text)).toEqual([expect.stringMatching(/^Weight: enter 30 to 250\skg\.$/)]);
  });
});
