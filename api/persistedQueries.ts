import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Query, type QueryKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import storageLimits from '@/constants/storageLimits.json';
import { getAccountKey, listKeys, removeKeys, runStorageOperation } from '@/stores/accountStorage';
import { getSession } from '@/stores/sessionStore';
import { getUtf8ByteCount, splitIntoShards } from '@/utils/shards';

import { queryClient } from './queryClient';

/** Increment it when the data of a persisted query changes shape. A cache of another version is deleted. */
const CACHE_VERSION = 1;
/** A value exists twice while it is replaced, so the queue and drafts always have `totalMb - 2 * cacheMb`. */
const CACHE_LIMIT_BYTES = storageLimits.cacheMb * 2 ** 20;
const WRITE_DELAY_MS = 1000;

interface StoredQuery {
  queryKey: QueryKey;
  shardKeys: string[];
  byteCount: number;
}

/** Keyed by query hash. It is written after the shards that it names, so an interrupted write loses nothing. */
type Manifest = Record<string, StoredQuery>;

const storedData = new WeakMap<Query, unknown>();
/** Keyed by query hash. */
const changedQueries = new Map<string, Query>();
let writeTimer: ReturnType<typeof setTimeout> | undefined;

const getCacheKey = (userId: string, path: string): string =>
  getAccountKey(userId, `cache/v${CACHE_VERSION}/${path}`);

async function readManifest(userId: string): Promise<Manifest> {
  return JSON.parse((await AsyncStorage.getItem(getCacheKey(userId, 'manifest'))) ?? '{}') as Manifest;
}

/** Also deletes the shards of interrupted writes, and caches of other versions. */
async function writeManifest(userId: string, manifest: Manifest): Promise<void> {
  const manifestKey = getCacheKey(userId, 'manifest');
  await AsyncStorage.setItem(manifestKey, JSON.stringify(manifest));
  const usedKeys = new Set([manifestKey, ...Object.values(manifest).flatMap(({ shardKeys }) => shardKeys)]);
  await removeKeys((await listKeys(getAccountKey(userId, 'cache/'))).filter((key) => !usedKeys.has(key)));
}

/** Undefined `data` deletes the query. Data that exceeds the cache's limit leaves the stored data as it is. */
async function writeQuery(userId: string, { queryHash, queryKey }: Query, data: unknown): Promise<void> {
  const manifest = await readManifest(userId);
  delete manifest[queryHash];
  if (data !== undefined) {
    const text = JSON.stringify(data);
    const byteCount = getUtf8ByteCount(text);
    const usedByteCount = Object.values(manifest).reduce((sum, stored) => sum + stored.byteCount, 0);
    if (usedByteCount + byteCount > CACHE_LIMIT_BYTES) return;
    const shardKeys = [];
    for (const shard of splitIntoShards(text)) {
      const shardKey = getCacheKey(userId, randomUUID());
      await AsyncStorage.setItem(shardKey, shard);
      shardKeys.push(shardKey);
    }
    manifest[queryHash] = { queryKey, shardKeys, byteCount };
  }
  await writeManifest(userId, manifest);
}

function cancelScheduledWrite(): void {
  clearTimeout(writeTimer);
  writeTimer = undefined;
  changedQueries.clear();
}

/** Writes the changed queries now. A failed write, as on a full disk, leaves the previous data stored. */
export async function flushPersistedQueries(): Promise<void> {
  const userId = getSession()?.userId;
  const queries = [...changedQueries.values()];
  cancelScheduledWrite();
  if (!userId) return;
  await Promise.allSettled(
    queries.map((query) => runStorageOperation(() => writeQuery(userId, query, storedData.get(query)))),
  );
}

/** Stores every query that has `meta.isPersisted` as its data changes. Returns the unsubscribe function. */
export function startPersistingQueries(): () => void {
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (!query.meta?.isPersisted) return;
    const data = event.type === 'removed' ? undefined : query.state.data;
    // An observer can report on a query after its removal, as when the account changes.
    const isDetached = event.type !== 'removed' && queryClient.getQueryCache().get(query.queryHash) !== query;
    if (isDetached || data === storedData.get(query)) return;
    // Garbage collection would make the data unavailable offline.
    query.setOptions({ ...query.options, gcTime: Infinity });
    storedData.set(query, data);
    changedQueries.set(query.queryHash, query);
    writeTimer ??= setTimeout(() => void flushPersistedQueries(), WRITE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    void flushPersistedQueries();
  };
}

async function restoreQuery({ queryKey, shardKeys }: StoredQuery): Promise<void> {
  const shards = await Promise.all(shardKeys.map((key) => AsyncStorage.getItem(key)));
  const data: unknown = JSON.parse(shards.join(''));
  const options = queryClient.defaultQueryOptions({
    queryKey,
    gcTime: Infinity,
    meta: { isPersisted: true },
  });
  const query = queryClient.getQueryCache().build(queryClient, options);
  storedData.set(query, data);
  // Restored data is stale, so its first use refetches it.
  query.setData(data, { updatedAt: 1, manual: true });
}

/** A query that cannot be read is skipped, and fetched again on its first use. */
export function restorePersistedQueries(userId: string): Promise<unknown> {
  return runStorageOperation(async () =>
    Promise.allSettled(Object.values(await readManifest(userId)).map(restoreQuery)),
  );
}

/** Empties the query cache in memory, and deletes what is stored of it for `userId`. */
export function clearQueries(userId: string | undefined): Promise<void> {
  queryClient.clear();
  cancelScheduledWrite();
  return runStorageOperation(async () => {
    if (userId) await removeKeys(await listKeys(getAccountKey(userId, 'cache/')));
  });
}
