import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createApiClient, getResponseData, type ApiClient } from '@/api/client';
import { useAuth } from '@/features/auth/use-auth';
import { useDeviceSettings } from '@/hooks/use-device-settings';
import { useServices } from '@/services/services';

export interface SignInCode {
  email: string;
  code: string;
}

function usePublicApi(): ApiClient {
  const { apiUrl } = useServices();
  return useMemo(() => createApiClient({ baseUrl: apiUrl }), [apiUrl]);
}

export function useSendSignInLink(): UseMutationResult<unknown, Error, string> {
  const api = usePublicApi();
  const locale = useDeviceSettings((settings) => settings.locale);
  return useMutation({ mutationFn: (email) => api.POST('/auth/link', { body: { email, locale } }) });
}

export function useVerifyCode(): UseMutationResult<void, Error, SignInCode> {
  const api = usePublicApi();
  const { completeSignIn } = useAuth();
  return useMutation({
    mutationFn: async (body) => completeSignIn(await getResponseData(api.POST('/auth/verify', { body }))),
  });
}

export function useAppleSignIn(): UseMutationResult<void, Error, void> {
  const api = usePublicApi();
  const { appleSignIn } = useServices();
  const { completeSignIn } = useAuth();
  const locale = useDeviceSettings((settings) => settings.locale);
  return useMutation({
    mutationFn: async () => {
      const credentials = await appleSignIn.signIn();
      if (!credentials) return;
      await completeSignIn(
        await getResponseData(api.POST('/auth/apple', { body: { ...credentials, locale } })),
      );
    },
  });
}
