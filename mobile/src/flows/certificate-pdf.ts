import type { Certificate } from '@yedina/contract/certificate';
import { translatorFor } from '../i18n/translator';
import { certificateFonts, certificateHtml } from '../lib/certificate-html';
import type { Runtime } from '../providers/runtime';
import { fonts } from '../theme/fonts';

/** Made afresh each time, so that it follows the language and shows if it is void. Needs no network. */
export async function makeCertificatePdf(
  { device: { documents, files }, settings }: Runtime,
  certificate: Certificate,
): Promise<string> {
  const { locale } = settings.getState();
  const embeddedFonts = await Promise.all(
    certificateFonts.map(async (name) => ({ name, base64: await documents.readFont(fonts[name]) })),
  );
  const html = await certificateHtml(
    { certificate, locale, t: translatorFor(locale).t },
    embeddedFonts,
  );
  await files.keep(await documents.printToPdf(html), certificate.pdfKey);
  return files.uriOf(certificate.pdfKey);
}
