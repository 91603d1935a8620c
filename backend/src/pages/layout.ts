import { markSvg } from '@yedina/contract/brand';
import { languageNames, locales, type Locale } from '@yedina/contract/locale';
import escapeHtml from 'escape-html';
import { translate } from '../locales/translate';

const styles = `
  * { box-sizing: border-box; }
  body { margin: 0; padding: 32px 16px; background: #FAF7F2; color: #2C2825;
    font: 1.0625rem/1.6 system-ui, sans-serif; overflow-wrap: anywhere; }
  header, main, nav { max-width: 34rem; margin: 0 auto; }
  header, nav { display: flex; flex-wrap: wrap; gap: 12px; align-items: center; justify-content: center; }
  header { margin-bottom: 24px; font: 1.75rem Georgia, serif; }
  header svg { width: 40px; height: 48px; }
  main { padding: 24px; background: #FFFCF8; border: 1px solid #E8E2D9; border-radius: 18px; }
  h1 { margin: 0; font: 1.75rem/1.3 Georgia, serif; }
  h2 { margin: 24px 0 0; font: 1.375rem/1.3 Georgia, serif; }
  p, dl, form { margin: 12px 0 0; }
  a { color: #7A5531; }
  nav a { padding: 16px 8px; }
  dt, .soft { color: #5C524A; font-size: 0.9375rem; }
  dd { margin: 0 0 8px; font-weight: 600; }
  .amount { font-size: 2.125rem; font-weight: 600; }
  .verdict { padding: 8px 12px; border-radius: 10px; background: #F4EFE7; font-weight: 600; }
  .good { color: #2E6B4F; }
  .bad { color: #9B3A2F; }
  input { width: 100%; padding: 12px; border: 1px solid #8A7D72; border-radius: 10px; font: inherit; }
  .button { display: block; width: 100%; margin-top: 16px; padding: 15px; border: 0; border-radius: 14px;
    background: #7A5531; color: #FFFFFF; font: inherit; font-weight: 600; text-align: center; text-decoration: none; }
`;

interface PageParts {
  locale: Locale;
  title: string;
  /** HTML, in which the caller has escaped every text that it did not write. */
  body: string;
  head?: string;
  /** False for a page that cannot simply be asked for again. */
  offersLanguages?: boolean;
}

export function layout({
  locale,
  title,
  body,
  head = '',
  offersLanguages = true,
}: PageParts): string {
  const appName = translate(locale, 'pages.appName');
  const languageLinks = locales.map(
    (language) => `<a href="?lang=${language}" lang="${language}">${languageNames[language]}</a>`,
  );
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
<h1><bdi>${escapeHtml(title)}</bdi></h1>
${body}
</main>
${offersLanguages ? `<nav>${languageLinks.join('')}</nav>` : ''}
</body>
</html>`;
}
