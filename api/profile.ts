import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/adapters';

import { useUpdateMe } from './account';
import { uploadPhoto } from './media';
import { invalidateQueries } from './queryClient';
import type { Schemas } from './types';

type ProfileSubmission = Schemas['UserUpdate'] & {
  /** A local photo to upload, null to remove the avatar, or undefined to keep it. */
  avatarUri: string | null | undefined;
};

export function useSaveProfile(): UseMutationResult<Schemas['User'], Error, ProfileSubmission> {
  const { files } = useAdapters();
  const updateMe = useUpdateMe({ hasInlineError: true });
  return useMutation({
    mutationFn: async ({ avatarUri, ...fields }) =>
      updateMe.mutateAsync({ ...fields, avatarKey: avatarUri && (await uploadPhoto(files, avatarUri)) }),
    meta: { hasInlineError: true },
    onSuccess: () =>
      void invalidateQueries(
        'users',
        'followSuggestions',
        'feed',
        'posts',
        'snaps',
        'stories',
        'meetups',
        'crews',
      ),
  });
}
