const valuesByKey = new Map<string, string>();

beforeEach(() => valuesByKey.clear());

export const asyncStorageModule = {
  legacy_multiGet: async (keys: string[]) =>
    keys.map(key => [key, valuesByKey.get(key) ?? null]),

  async legacy_multiSet(entries: [string, string][]) {
    entries.forEach(([key, value]) => valuesByKey.set(key, value));
  },
};
