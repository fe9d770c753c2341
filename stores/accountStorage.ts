import AsyncStorage from '@react-native-async-storage/async-storage';

let lastOperation: Promise<unknown> = Promise.resolve();

/** Runs storage operations one at a time and in call order, so that no write overtakes a load or an erasure. */
export function runStorageOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => undefined);
  return result;
}

/** Every stored key of an account starts with its user id. `path` may be a prefix. */
export function getAccountKey(userId: string, path: string): string {
  return `account/${userId}/${path}`;
}

export async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** The parsed values of all keys that start with `prefix`. */
export async function readValues<Value>(prefix: string): Promise<Value[]> {
  const texts = await Promise.all((await listKeys(prefix)).map((key) => AsyncStorage.getItem(key)));
  return texts.flatMap((text) => (text === null ? [] : [JSON.parse(text) as Value]));
}
