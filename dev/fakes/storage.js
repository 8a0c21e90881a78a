/** The in-memory counterpart of the preview's IndexedDB store. */
export function createMemoryStore() {
  const values = new Map();
  return {
    get: async key => values.get(key),
    set: async (key, value) => {
      values.set(key, value);
    },
    delete: async key => {
      values.delete(key);
    },
    getMany: async keys => keys.map(key => values.get(key)),
    setMany: async entries => entries.forEach(entry => values.set(...entry)),
    deleteMany: async keys => keys.forEach(key => values.delete(key)),
    listKeys: async () => [...values.keys()],
  };
}

/** Stand-in for the keyValueStorage and secureStorage adapters. */
export function createFakeStorage(store) {
  return {
    getItem: async key => (await store.get(key)) ?? null,
    setItem: store.set,
    removeItem: store.delete,
  };
}
