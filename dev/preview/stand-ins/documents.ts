import type { Documents } from '@yedina/mobile/src/device/documents';
import { Asset } from 'expo-asset';

function toBase64(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = (): void => resolve((reader.result as string).replace(/^.*,/, ''));
    reader.readAsDataURL(blob);
  });
}

/** A page cannot make a PDF, so the document opens in a tab, from which it can be printed to one. */
export const documents: Documents = {
  readFont: async (asset) => toBase64(await (await fetch(Asset.fromModule(asset).uri)).blob()),
  printToPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
  share: async (uri) => void window.open(uri),
  download: async (uri) => window.open(uri) !== null,
};
