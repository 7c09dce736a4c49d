import { useEffect, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { goBack, Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { ErrorState } from '@/components/ui/states';
import { showToast } from '@/components/ui/toast';
import type { Profile } from '@/db/schema/account';
import { useLatestCheckIn } from '@/features/check-in/use-latest-check-in';
import { ProfileFields } from '@/features/onboarding/profile-fields';
import { useProfileForm } from '@/features/onboarding/use-profile-form';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useProfile, useSaveProfile } from '@/hooks/use-profile';

interface ProfileEditorProps {
  profile: Profile | null;
  isStartWeightEditable: boolean;
}

function ProfileEditor({ profile, isStartWeightEditable }: ProfileEditorProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const form = useProfileForm({ profile });
  const { isDirty } = useFormState({ control: form.control });
  const { mutate: saveProfile, isPending, isSuccess, isError } = useSaveProfile();

  useDiscardGuard(isDirty && !isSuccess);
  // In an effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (isSuccess) goBack();
  }, [isSuccess]);

  const submitForm = form.handleSubmit(
    (values) => saveProfile(values, { onSuccess: () => showToast({ message: t('profile.saved') }) }),
    () => showToast({ message: t('profile.invalid'), isError: true }),
  );

  return (
    <Screen
      layout="form"
      header={<Header title={t('profile.title')} />}
      footer={
        <View className="gap-3">
          {isError && <Notice tone="danger" message={t('common:saveFailed')} />}
          <Button label={t('common:actions.save')} onPress={submitForm} isBusy={isPending} />
        </View>
      }
    >
      <ProfileFields form={form} isStartWeightEditable={isStartWeightEditable} />
      <Notice message={t('profile.effects')} />
    </Screen>
  );
}

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const profile = useProfile();
  const latestCheckIn = useLatestCheckIn();

  if (profile.data !== undefined && latestCheckIn.data !== undefined) {
    return <ProfileEditor profile={profile.data} isStartWeightEditable={latestCheckIn.data === null} />;
  }
  return (
    <Screen header={<Header title={t('profile.title')} />}>
      {profile.isError || latestCheckIn.isError ? (
        <ErrorState onRetry={() => Promise.all([profile.refetch(), latestCheckIn.refetch()])} />
      ) : (
        <Skeleton heights={[72, 72, 72, 280]} />
      )}
    </Screen>
  );
}
