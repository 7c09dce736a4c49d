import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/ui/button';
import { goBack, Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useProfile } from '@/hooks/use-profile';
import { useServices } from '@/services/services';

import { PhotoGuide } from './photo-guide';
import { PhotoReview } from './photo-review';
import { PickerOutlet } from './picker-outlet';
import type { PhotoDraft } from './use-day-one-upload';
import { usePhotoPicker } from './use-photo-picker';

export function PhotoScreen(): ReactNode {
  const { t } = useTranslation('photos');
  const isOnboarding = useLocalSearchParams().next === 'projection';
  const { photoStore } = useServices();
  const { data: profile } = useProfile();
  const [draft, setDraft] = useState<PhotoDraft | null>(null);
  const picker = usePhotoPicker((fileUri) =>
    setDraft({ id: randomUUID(), takenAt: new Date().toISOString(), fileUri }),
  );

  function finishStep(): void {
    if (isOnboarding) router.replace('/projection?next=plan-preview');
    else goBack();
  }

  function discardDraft({ fileUri }: PhotoDraft): void {
    setDraft(null);
    // If this fails, the system empties the cache later.
    photoStore.deleteTemporaryFile(fileUri).catch(() => undefined);
  }

  const header = <Header overline={t('overline')} title={t('title')} onBack={isOnboarding ? null : goBack} />;
  if (draft) {
    return (
      <PhotoReview
        header={header}
        draft={draft}
        submitLabel={t(isOnboarding ? 'review.generate' : 'review.use')}
        onRetake={() => discardDraft(draft)}
        onDone={finishStep}
      />
    );
  }

  const footer = (
    <>
      {picker.isCameraDenied ? (
        <Button
          icon={Images}
          label={t('chooseFromLibrary')}
          isBusy={picker.isConverting}
          onPress={picker.openLibrary}
        />
      ) : (
        <View className="flex-row gap-2">
          <Button
            icon={Camera}
            label={t('takePhoto')}
            isBusy={picker.isConverting}
            onPress={picker.openCamera}
            className="flex-1"
          />
          <IconButton
            icon={Images}
            variant="outline"
            label={t('chooseFromLibrary')}
            isDisabled={picker.isConverting}
            onPress={picker.openLibrary}
            className="size-14 rounded-[14px]"
          />
        </View>
      )}
      {isOnboarding && <Button label={t('skip')} variant="link" onPress={finishStep} />}
    </>
  );
  return (
    <Screen header={header} footer={footer} contentClassName="gap-5 pb-5 pt-0">
      <PickerOutlet picker={picker} />
      <PhotoGuide sex={profile?.sex ?? 'm'} />
    </Screen>
  );
}
