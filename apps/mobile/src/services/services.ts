import { createContext, use } from 'react';
import type { Activity } from './activity';
import type { AppleSignIn } from './apple-sign-in';
import type { Billing } from './billing';
import type { FileExporter } from './file-exporter';
import type { Notifier } from './notifier';
import type { PhotoStore } from './photo-store';
import type { PhotoUploader } from './photo-uploader';
import type { TextSharer } from './text-sharer';
import type { TokenStore } from './token-store';

/** Everything that an entry point hands to the app. */
export interface Services {
  apiUrl: string;
  activity: Activity;
  appleSignIn: AppleSignIn;
  billing: Billing;
  fileExporter: FileExporter;
  textSharer: TextSharer;
  notifier: Notifier;
  photoStore: PhotoStore;
  photoUploader: PhotoUploader;
  tokenStore: TokenStore;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
