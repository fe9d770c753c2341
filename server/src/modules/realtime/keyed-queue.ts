/** Runs the tasks that share a key one at a time, in order. A task must not reject. */
export function createKeyedQueue() {
  const lastTaskByKey = new Map<string, Promise<void>>();
  return {
    add(key: string, task: () => Promise<void>): void {
      const result = (lastTaskByKey.get(key) ?? Promise.resolve()).then(task).finally(() => {
        if (lastTaskByKey.get(key) === result) lastTaskByKey.delete(key);
      });
      lastTaskByKey.set(key, result);
    },
    async waitUntilIdle(): Promise<void> {
      await Promise.all(lastTaskByKey.values());
    },
  };
}
