import { openSettings } from 'expo-linking';
import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { showToast } from '@/components/ui/toast';

import { GuidedCamera } from './guided-camera';
import type { PhotoPicker } from './use-photo-picker';

/** The camera of a PhotoPicker while it is open, and its notices. */
export function PickerOutlet({ picker }: { picker: PhotoPicker }): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <>
      {picker.error && <Notice tone="danger" message={t(`errors.${picker.error}`)} />}
      {picker.isCameraDenied && (
        <Notice icon={CameraOff} title={t('cameraDenied.title')} message={t('cameraDenied.message')}>
          <Button
            label={t('cameraDenied.action')}
            variant="outline"
            size="small"
            onPress={() =>
              openSettings().catch(() => showToast({ message: t('cameraDenied.openFailed'), isError: true }))
            }
          />
        </Notice>
      )}
      {picker.isCameraOpen && (
        <GuidedCamera
          onCapture={picker.handleCapture}
          onError={picker.handleCameraError}
          onClose={picker.closeCamera}
        />
      )}
    </>
  );
}
