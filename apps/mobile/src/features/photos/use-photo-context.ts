import type { Account } from '@/features/auth/account';
import { useAccount } from '@/features/auth/use-account';
import { useServices, type Services } from '@/services/services';

/** What a transfer of the signed-in user's photos needs. */
export interface PhotoContext extends Pick<Services, 'apiUrl' | 'photoStore' | 'photoUploader'> {
  account: Account;
}

export function usePhotoContext(): PhotoContext {
  const { apiUrl, photoStore, photoUploader } = useServices();
  return { account: useAccount(), apiUrl, photoStore, photoUploader };
}
