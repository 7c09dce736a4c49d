import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useServices } from '@/services/services';

import { createAuthActions } from './auth-actions';

export function useAuth() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMemo(() => createAuthActions(services, queryClient), [services, queryClient]);
}
