import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAdapters } from '@/adapters';
import { getSession, getSignedInUserId, setSession } from '@/stores/sessionStore';

import { eraseAccountData } from './accountData';
import { callApi } from './client';
import { getErrorStatus } from './errors';
import { queryClient } from './queryClient';
import type { Schemas } from './types';

const ME_QUERY_KEY = ['me'];

export function useMe(): UseQueryResult<Schemas['User']> {
  return useQuery({
    queryKey: ME_QUERY_KEY,
    queryFn: ({ signal }) => callApi('get', '/me', { signal }),
    meta: { isPersisted: true },
  });
}

export function useRequestCode(): UseMutationResult<undefined, Error, string> {
  return useMutation({
    mutationFn: (email) => callApi('post', '/auth/request', { body: { email } }),
    meta: { hasInlineError: true },
  });
}

export function useVerifyCode(): UseMutationResult<Schemas['Session'], Error, Schemas['CodeVerification']> {
  return useMutation({
    mutationFn: (body) => callApi('post', '/auth/verify', { body }),
    meta: { hasInlineError: true },
    onSuccess: ({ token, user }) => {
      setSession({ token, userId: user.id, isOnboarded: user.isOnboarded });
      queryClient.setQueryData(ME_QUERY_KEY, user);
    },
  });
}

export function useUpdateMe(
  meta: { hasInlineError?: boolean } = {},
): UseMutationResult<Schemas['User'], Error, Schemas['UserUpdate']> {
  return useMutation({
    mutationFn: (body) => callApi('patch', '/me', { body }),
    meta,
    onSuccess: (user) => {
      const session = getSession();
      if (session?.userId !== user.id) return;
      queryClient.setQueryData(ME_QUERY_KEY, user);
      if (user.isOnboarded !== session.isOnboarded) setSession({ ...session, isOnboarded: user.isOnboarded });
    },
  });
}

/** Signs out on the phone even when the server is unreachable; the token is then erased but not revoked. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const userId = getSignedInUserId();
      await callApi('post', '/auth/sign-out').catch(() => undefined);
      await eraseAccountData(userId, adapters);
    },
  });
}

export function useSignOutAllDevices(): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const userId = getSignedInUserId();
      await callApi('post', '/auth/sign-out-all');
      await eraseAccountData(userId, adapters);
    },
  });
}

export function useDeleteAccount(onSuccess: () => void): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();
  return useMutation({
    mutationFn: async () => {
      const userId = getSignedInUserId();
      await callApi('delete', '/me').catch(async (error: unknown) => {
        // A retry gets a 401 when the first request succeeded but its response was lost.
        if (getErrorStatus(error) === 401) await eraseAccountData(userId, adapters);
        throw error;
      });
      await eraseAccountData(userId, adapters);
    },
    meta: { hasInlineError: true },
    // The screen has unmounted by then, so a callback passed to `mutate` would not run.
    onSuccess,
  });
}
