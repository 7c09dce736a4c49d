import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';

import { PickerOutlet } from './picker-outlet';
import { PhotoImage, StoredPhoto } from './stored-photo';
import { usePhotoPicker } from './use-photo-picker';

interface PhotoFieldProps {
  /** The URI of a newly picked JPEG. */
  value: string | null;
  /** Shown while value is null. */
  storedPhotoId: string | null;
  /** Receives null when the user removes the photo, whether picked or stored. */
  onChange: (uri: string | null) => void;
}

/** An optional photo in a form. */
export function PhotoField({ value, storedPhotoId, onChange }: PhotoFieldProps): ReactNode {
  const { t } = useTranslation('photos');
  const picker = usePhotoPicker(onChange);
  const hasPhoto = value !== null || storedPhotoId !== null;
  const buttonProps = { variant: 'outline', size: 'small', className: hasPhoto ? '' : 'flex-1' } as const;
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        {hasPhoto && (
          <View className="h-[148px] w-[111px] overflow-hidden rounded-xl border border-rule bg-card">
            {value !== null && <PhotoImage uri={value} accessibilityLabel={t('preview')} />}
            {value === null && storedPhotoId !== null && (
              <StoredPhoto photoId={storedPhotoId} accessibilityLabel={t('preview')} className="flex-1" />
            )}
          </View>
        )}
        <View className={hasPhoto ? 'flex-1 gap-2' : 'flex-1 flex-row gap-2'}>
          {!picker.isCameraDenied && (
            <Button {...buttonProps} icon={Camera} label={t('field.camera')} onPress={picker.openCamera} />
          )}
          <Button
            {...buttonProps}
            icon={Images}
            label={t('field.library')}
            isBusy={picker.isConverting}
            onPress={picker.openLibrary}
          />
          {hasPhoto && (
            <Button {...buttonProps} icon={Trash} label={t('field.remove')} onPress={() => onChange(null)} />
          )}
        </View>
      </View>
      <PickerOutlet picker={picker} />
    </View>
  );
}
