import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UnknownInputParams } from 'expo-router';
import { create } from 'zustand';

import { getAccountKey, readValues, removeKeys, runStorageOperation } from './accountStorage';
import { getSignedInUserId } from './sessionStore';

/** The editor that waits for the camera or the library, during which Android may end the app. */
interface PendingPick {
  /** A route pattern, which `params` fill in. */
  pathname: string;
  params: UnknownInputParams;
  limit: number;
  /** The post whose draft was open. */
  postId?: string;
}

/** The resized photos of an interrupted pick, until its editor has taken them. */
export const useRecoveredPickStore = create<{ pick?: PendingPick & { uris: string[] } }>()(() => ({}));

const getStorageKey = (): string => getAccountKey(getSignedInUserId(), 'pendingPick/v1');

/** Stores `pick` while `launchPicker` runs. A failed write, as on a full disk, does not block the picker. */
export async function trackPick<Result>(
  pick: PendingPick,
  launchPicker: () => Promise<Result>,
): Promise<Result> {
  const key = getStorageKey();
  await runStorageOperation(() => AsyncStorage.setItem(key, JSON.stringify(pick))).catch(() => undefined);
  return launchPicker().finally(() => runStorageOperation(() => removeKeys([key])).catch(() => undefined));
}

/** Removes and returns the pick that the end of the app interrupted, if any. */
export function takeInterruptedPick(): Promise<PendingPick | undefined> {
  const key = getStorageKey();
  return runStorageOperation(async () => {
    const [pick] = await readValues<PendingPick>(key);
    if (pick) await removeKeys([key]);
    return pick;
  });
}
