import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAdapters } from '@/adapters';

import { useUpdateMe } from './account';
import { useChangedFields } from './editing';
import { uploadPhoto } from './media';
import { invalidateQueries } from './queryClient';
import type { Schemas } from './types';

type ProfileSubmission = Schemas['UserUpdate'] & {
  /** A local photo to upload, null to remove the avatar, or undefined to keep it. */
  avatarUri: string | null | undefined;
};

/** Saves the changes to `me`. */
export function useSaveProfile(
  me: Schemas['User'],
): UseMutationResult<Schemas['User'], Error, ProfileSubmission> {
  const { files } = useAdapters();
  const updateMe = useUpdateMe({ hasInlineError: true });
  const getChangedFields = useChangedFields<Schemas['UserUpdate']>();
  return useMutation({
    async mutationFn({ avatarUri, ...fields }) {
      const { displayName, bio, tasteTags, homeRegion } = me;
      const initialFields = { displayName, bio: bio ?? '', tasteTags, homeRegionId: homeRegion?.id };
      const avatarKey = avatarUri && (await uploadPhoto(files, avatarUri));
      return updateMe.mutateAsync({ ...getChangedFields(initialFields, fields), avatarKey });
    },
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
