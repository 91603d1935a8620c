import { readdir, readFile, stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';

/** For each check, by name, what it found wrong. */
export type Findings = Record<string, string[]>;

export const mobileFolder = fileURLToPath(new URL('../../mobile', import.meta.url));

const mostBytes = 7_500_000;
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

export async function checkBundles(): Promise<Findings> {
  return { ...(await checkBundle('ios')), ...(await checkBundle('android')) };
}

async function checkBundle(platform: string): Promise<Findings> {
  const folder = `${mobileFolder}/dist/_expo/static/js/${platform}`;
  const bundle = `${folder}/${(await readdir(folder)).find((name) => name.endsWith('.hbc'))}`;
  const { size } = await stat(bundle);
  const { sources } = sourceMapSchema.parse(JSON.parse(await readFile(`${bundle}.map`, 'utf8')));
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);

  return {
    [`The ${platform} bundle is the app`]: sources.includes('/mobile/src/App.tsx')
      ? []
      : ['App.tsx is not in it'],
    [`The ${platform} bundle holds nothing from dev/, the server or the browser`]: sources.filter(
      (source) => /^\/(dev|backend|mobile\/test)\/|\/react-native-web\//.test(source),
    ),
    [`The ${platform} bundle is at most ${mostBytes} bytes`]:
      size > mostBytes ? [`${size} bytes`] : [],
  };
}
