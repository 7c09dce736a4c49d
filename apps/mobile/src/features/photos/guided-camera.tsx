import { CameraView, type CameraType } from 'expo-camera';
import { Image } from 'expo-image';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import guideOutline from '@assets/figures/guide.webp';

import { useSelfTimer } from './use-self-timer';

/** Long enough to walk back 3 m and take the pose. */
const TIMER_SECONDS = 10;

interface GuidedCameraProps {
  onCapture: (uri: string) => void;
  onError: () => void;
  onClose: () => void;
}

/** A full-screen camera with an outline to stand in and a self-timer. */
export function GuidedCamera({ onCapture, onError, onClose }: GuidedCameraProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraView>(null);
  const [facing, setFacing] = useState<CameraType>('front');
  const [isReady, setIsReady] = useState(false);
  const [isCapturing, setIsCapturing] = useState(false);
  const [isTimerOn, setIsTimerOn] = useState(true);
  const { remainingSeconds, startTimer, stopTimer } = useSelfTimer(capturePhoto);
  const isCounting = remainingSeconds !== null;

  function capturePhoto(): void {
    setIsCapturing(true);
    cameraRef.current?.takePictureAsync().then(({ uri }) => onCapture(uri), onError);
  }

  function handleShutterPress(): void {
    if (isCounting) stopTimer();
    else if (isTimerOn) startTimer(TIMER_SECONDS);
    else capturePhoto();
  }

  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      <View className="flex-1 bg-background" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <View className="flex-row items-center gap-2 py-2 pl-5 pr-2">
          <Text variant="secondary" tone="foreground" className="flex-1">
            {t('camera.instruction')}
          </Text>
          <IconButton icon={X} label={t('common:actions.close')} onPress={onClose} />
        </View>
        <View className="flex-1 justify-center">
          <View className="aspect-[3/4] max-h-full w-full items-center justify-center overflow-hidden bg-card">
            <CameraView
              ref={cameraRef}
              facing={facing}
              onCameraReady={() => setIsReady(true)}
              onMountError={onError}
              style={StyleSheet.absoluteFill}
            />
            <Image source={guideOutline} contentFit="contain" alt="" style={StyleSheet.absoluteFill} />
            {isCounting && (
              <View className="size-40 items-center justify-center rounded-full bg-scrim/60">
                <Text variant="hero" maxFontSizeMultiplier={1} className="pt-2 text-[120px] leading-[132px]">
                  {remainingSeconds}
                </Text>
              </View>
            )}
          </View>
        </View>
        <View className="flex-row items-center px-5 py-4">
          <View className="flex-1 items-start">
            <Chip
              label={t('camera.timer', { seconds: TIMER_SECONDS })}
              spokenLabel={t('camera.timerLabel', { seconds: TIMER_SECONDS })}
              isSelected={isTimerOn}
              onPress={() => setIsTimerOn(!isTimerOn)}
            />
          </View>
          <Touchable
            label={t(isCounting ? 'camera.stopTimer' : 'camera.shutter')}
            haptic="medium"
            isDisabled={!isReady || isCapturing}
            onPress={handleShutterPress}
            className="size-[76px] items-center justify-center rounded-full border-[3px] border-foreground"
          >
            <View
              className={isCounting ? 'size-7 rounded-md bg-danger' : 'size-[60px] rounded-full bg-accent'}
            />
          </Touchable>
          <View className="flex-1 items-end">
            <IconButton
              icon={SwitchCamera}
              variant="outline"
              label={t('camera.switch')}
              isDisabled={isCounting || isCapturing}
              onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}
