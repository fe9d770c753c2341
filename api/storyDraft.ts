import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { getAccountKey, readValues, runStorageOperation } from '@/stores/accountStorage';
import { getSession } from '@/stores/sessionStore';

import type { StoryDraft } from './stories';

function getDraftKey(): string | undefined {
  const session = getSession();
  return session ? getAccountKey(session.userId, 'storyDraft') : undefined;
}

export function createEmptyDraft(): StoryDraft {
  return { id: randomUUID(), title: '', body: '', places: [] };
}

/** The member's unpublished story on this device, or an empty one. It is read once for each opening of the editor. */
export function useStoryDraft(): UseQueryResult<StoryDraft> {
  return useQuery({
    queryKey: ['storyDraft'],
    async queryFn() {
      const key = getDraftKey();
      const [draft] = key ? await runStorageOperation(() => readValues<StoryDraft>(key)) : [];
      return draft ?? createEmptyDraft();
    },
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** `null` removes the draft. */
export async function writeStoryDraft(draft: StoryDraft | null): Promise<void> {
  const key = getDraftKey();
  if (!key) return;
  await runStorageOperation(() =>
    draft ? AsyncStorage.setItem(key, JSON.stringify(draft)) : AsyncStorage.removeItem(key),
  );
}
