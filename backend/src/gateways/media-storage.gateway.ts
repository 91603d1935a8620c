import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** One photo as WebP, at one width. */
export interface Rendition {
  width: number;
  bytes: Buffer;
}

export interface MediaStorage {
  save(key: string, renditions: Rendition[]): Promise<void>;
  read(key: string, width: number): Promise<Buffer>;
  remove(key: string): Promise<void>;
}

export function createDiskStorage(directory: string): MediaStorage {
  // Spread over 256 folders, so that none grows too large to list or back up.
  const folderOf = (key: string): string => path.resolve(directory, key.slice(0, 2), key);
  const fileOf = (key: string, width: number): string => path.join(folderOf(key), `${width}.webp`);

  return {
    async save(key, renditions): Promise<void> {
      await mkdir(folderOf(key), { recursive: true });
      await Promise.all(renditions.map(({ width, bytes }) => writeFile(fileOf(key, width), bytes)));
    },
    read: (key, width) => readFile(fileOf(key, width)),
    remove: (key) => rm(folderOf(key), { recursive: true, force: true }),
  };
}
