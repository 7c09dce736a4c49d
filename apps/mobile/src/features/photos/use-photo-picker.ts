import { useCameraPermissions } from 'expo-camera';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { useState } from 'react';

import { useServices } from '@/services/services';

import { convertPhoto } from './convert-photo';

type PickerError = 'undecodable' | 'cameraUnavailable';

export interface PhotoPicker {
  isCameraOpen: boolean;
  isCameraDenied: boolean;
  isConverting: boolean;
  error: PickerError | null;
  openCamera: () => void;
  openLibrary: () => void;
  closeCamera: () => void;
  handleCapture: (sourceUri: string) => void;
  handleCameraError: () => void;
}

/** Gets a photo from the camera or the library, and passes onPick the URI of its JPEG. Render it with PickerOutlet. */
export function usePhotoPicker(onPick: (uri: string) => void): PhotoPicker {
  const { photoStore } = useServices();
  const [permission, requestPermission] = useCameraPermissions();
  const [wasPermissionRefused, setWasPermissionRefused] = useState(false);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isConverting, setIsConverting] = useState(false);
  const [error, setError] = useState<PickerError | null>(null);

  async function acceptSource(sourceUri: string): Promise<void> {
    setIsConverting(true);
    const uri = await convertPhoto(sourceUri).catch(() => null);
    setIsConverting(false);
    if (uri === null) setError('undecodable');
    else onPick(uri);
    // The original is full-size and may hold a location. If this fails, the system empties the cache later.
    await photoStore.deleteTemporaryFile(sourceUri).catch(() => undefined);
  }

  async function openCamera(): Promise<void> {
    setError(null);
    const { granted } = await requestPermission();
    setWasPermissionRefused(!granted);
    setIsCameraOpen(granted);
  }

  async function openLibrary(): Promise<void> {
    setError(null);
    const [asset] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
    if (asset) await acceptSource(asset.uri);
  }

  function handleCameraError(): void {
    setIsCameraOpen(false);
    setError('cameraUnavailable');
  }

  return {
    isCameraOpen,
    isCameraDenied: !permission?.granted && (wasPermissionRefused || permission?.canAskAgain === false),
    isConverting,
    error,
    openCamera: () => void openCamera().catch(handleCameraError),
    openLibrary: () => void openLibrary().catch(() => setError('undecodable')),
    closeCamera: () => setIsCameraOpen(false),
    handleCapture(sourceUri) {
      setIsCameraOpen(false);
      void acceptSource(sourceUri);
    },
    handleCameraError,
  };
}
