import { markSvg } from '@yedina/contract/brand';
import type { Locale } from '@yedina/contract/locale';
import escapeHtml from 'escape-html';
import { translate } from '../locales/translate';

const styles = `
  body { margin: 0; padding: 32px 16px; background: #FAF7F2; color: #2C2825;
    font: 1.0625rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
  header, main { max-width: 34rem; margin: 0 auto; box-sizing: border-box; }
  header { display: flex; gap: 12px; align-items: center; justify-content: center;
    margin-bottom: 24px; font: 1.75rem Georgia, serif; }
  header svg { width: 40px; height: 48px; }
  main { padding: 24px; background: #FFFCF8; border: 1px solid #E8E2D9; border-radius: 18px; }
  h1 { margin: 0 0 8px; font: 1.75rem/1.3 Georgia, serif; }
  .button { display: block; margin-top: 24px; padding: 15px; border-radius: 14px; text-align: center;
    background: #7A5531; color: #FFFFFF; font-weight: 600; text-decoration: none; }
`;

interface PageParts {
  locale: Locale;
  title: string;
  /** HTML, in which the caller has escaped every text that it did not write. */
  body: string;
  head?: string;
}

export function layout({ locale, title, body, head = '' }: PageParts): string {
  const appName = translate(locale, 'pages.appName');
  return `<!doctype html>
<html lang="${locale}" dir="${locale === 'ar' ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)} · ${appName}</title>
<style>${styles}</style>${head}
</head>
<body>
<header>${markSvg('#7A5531', '#FAF7F2')}${appName}</header>
<main>
<h1>${escapeHtml(title)}</h1>
${body}
</main>
</body>
</html>`;
}
