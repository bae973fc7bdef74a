export type MemoryStorage = ReturnType<typeof createMemoryStorage>;

/** An in-memory `KeyValueStorage` whose reads and writes can be made to fail. */
export function createMemoryStorage(
  initialValues: Record<string, string> = {},
) {
  const storage = {
    values: new Map(Object.entries(initialValues)),
    failsReads: false,
    failsWrites: false,

    async getMany(keys: string[]) {
      assertReadable();
      return Object.fromEntries(
        keys.map(key => [key, storage.values.get(key) ?? null]),
      );
    },

    async getAllKeys() {
      assertReadable();
      return [...storage.values.keys()];
    },

    async setMany(entries: Record<string, string>) {
      if (storage.failsWrites) {
        throw new Error('Injected write failure.');
      }
      for (const [key, value] of Object.entries(entries)) {
        storage.values.set(key, value);
      }
    },
  };

  function assertReadable() {
    if (storage.failsReads) {
      throw new Error('Injected read failure.');
    }
  }

  return storage;
}
