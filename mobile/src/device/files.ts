import { Directory, File, Paths } from 'expo-file-system';

/** The user's files, safe from the system's cleaning of caches. By name: iOS moves their folder. */
export interface Files {
  keep(temporaryUri: string, name: string): Promise<void>;
  uriOf(name: string): string;
  exists(name: string): boolean;
  /** A JPEG, in the form that `FormData` takes. */
  asFormPart(name: string): Promise<Blob>;
  remove(name: string): void;
  removeAll(): void;
}

const folder = (): Directory => new Directory(Paths.document, 'kept');
const fileNamed = (name: string): File => new File(folder(), name);

function deleteIfThere(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: Files = {
  async keep(temporaryUri, name) {
    folder().create({ idempotent: true });
    await new File(temporaryUri).move(fileNamed(name), { overwrite: true });
  },
  uriOf: (name) => fileNamed(name).uri,
  exists: (name) => fileNamed(name).exists,
  // React Native streams the file at `uri`, where the web's types expect a Blob.
  asFormPart: async (name) =>
    ({ uri: fileNamed(name).uri, name, type: 'image/jpeg' }) as unknown as Blob,
  remove: (name) => deleteIfThere(fileNamed(name)),
  removeAll: () => deleteIfThere(folder()),
};
