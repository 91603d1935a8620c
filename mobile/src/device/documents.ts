import { Asset } from 'expo-asset';
import { Directory, File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface Documents {
  /** A font that is bundled with the app, in base64. */
  readFont(asset: number): Promise<string>;
  /** Gives the address of a temporary A4 PDF. */
  printToPdf(html: string): Promise<string>;
  share(uri: string): Promise<void>;
  /** Copies a PDF to a folder that the user picks. False if they pick none. */
  download(uri: string): Promise<boolean>;
}

const a4InPoints = { width: 595, height: 842 };
const mimeType = 'application/pdf';

export const documents: Documents = {
  async readFont(asset) {
    const { localUri, uri } = await Asset.fromModule(asset).downloadAsync();
    return new File(localUri ?? uri).base64();
  },
  printToPdf: async (html) => (await printToFileAsync({ html, ...a4InPoints, textZoom: 100 })).uri,
  share: (uri) => shareAsync(uri, { mimeType, UTI: 'com.adobe.pdf' }),
  async download(uri) {
    // The picker rejects when it is closed with no choice made.
    const folder = await Directory.pickDirectoryAsync().catch(() => null);
    if (folder) await new File(uri).copy(folder, { overwrite: true });
    return folder !== null;
  },
};
