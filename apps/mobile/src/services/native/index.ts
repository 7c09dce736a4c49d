import type { Services } from '../services';
import { createNativeActivity } from './activity';
import { createNativeAppleSignIn } from './apple-sign-in';
import { createNativeBilling } from './billing';
import { createNativeFileExporter } from './file-exporter';
import { createNativeNotifier } from './notifier';
import { createNativePhotoStore } from './photo-store';
import { createNativePhotoUploader } from './photo-uploader';
import { createNativeTextSharer } from './text-sharer';
import { createNativeTokenStore } from './token-store';

export function createNativeServices(): Services {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/$/, '');
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set');
  const tokenStore = createNativeTokenStore();
  return {
    apiUrl,
    activity: createNativeActivity(),
    appleSignIn: createNativeAppleSignIn(),
    billing: createNativeBilling(apiUrl, tokenStore),
    fileExporter: createNativeFileExporter(),
    textSharer: createNativeTextSharer(),
    notifier: createNativeNotifier(),
    photoStore: createNativePhotoStore(),
    photoUploader: createNativePhotoUploader(),
    tokenStore,
  };
}
