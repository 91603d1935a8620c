import type { Files } from '@yedina/mobile/src/device/files';

const prefix = 'file:';

/** Each file is a data URL in the browser's storage. */
export const files: Files = {
  keep: async (dataUrl, name) => localStorage.setItem(prefix + name, dataUrl),
  uriOf: (name) => localStorage.getItem(prefix + name) ?? '',
  exists: (name) => files.uriOf(name) !== '',
  asFormPart: async (name) => (await fetch(files.uriOf(name))).blob(),
  remove: (name) => localStorage.removeItem(prefix + name),
  removeAll() {
    for (const key of Object.keys(localStorage))
      if (key.startsWith(prefix)) localStorage.removeItem(key);
  },
};
