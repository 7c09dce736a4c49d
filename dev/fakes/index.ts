import { createApiClient, getResponseData } from '@/api/client';
import type { Services } from '@/services/services';
import { createFakeActivity } from './activity';
import { createFakeAppleSignIn } from './apple-sign-in';
import { createFakeBilling, type FakeBilling } from './billing';
import { createFakeFileExporter } from './file-exporter';
import { createFakeNotifier, type FakeNotifier } from './notifier';
import { createFakePhotoStore } from './photo-store';
import { createFakePhotoUploader } from './photo-uploader';
import { createFakeTextSharer } from './text-sharer';
import { createFakeTokenStore } from './token-store';

export interface FakeServices extends Services {
  billing: FakeBilling;
  notifier: FakeNotifier;
}

export function createFakeServices(apiUrl: string): FakeServices {
  const api = createApiClient({ baseUrl: apiUrl });
  const tokenStore = createFakeTokenStore();
  return {
    apiUrl,
    activity: createFakeActivity(),
    appleSignIn: createFakeAppleSignIn(apiUrl),
    billing: createFakeBilling(tokenStore, () => getResponseData(api.GET('/products'))),
    fileExporter: createFakeFileExporter(),
    textSharer: createFakeTextSharer(),
    notifier: createFakeNotifier(),
    photoStore: createFakePhotoStore(),
    photoUploader: createFakePhotoUploader(),
    tokenStore,
  };
}
