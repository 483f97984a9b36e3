/** Returns the methods of a Map of strings that is kept in localStorage under namespace. */
export function createStoredMap(namespace) {
  const prefix = `${namespace}:`;
  const listStorageKeys = () => Object.keys(localStorage).filter(key => key.startsWith(prefix));
  return {
    get: key => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: key => localStorage.removeItem(prefix + key),
    keys: () => listStorageKeys().map(key => key.slice(prefix.length)),
    clear: () => listStorageKeys().forEach(key => localStorage.removeItem(key)),
  };
}
