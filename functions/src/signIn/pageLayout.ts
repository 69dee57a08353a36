import { createHash } from 'node:crypto';
import emblemBase64 from '../../../assets/images/emblem.svg';
import { PAGE_STYLES } from './pageStyles';
import { SIGN_IN_STRINGS } from './strings';

/** A second tap would cancel the first one's redirect and find the code already used. */
const PAGE_SCRIPT = `
function setButtonsDisabled(isDisabled) {
  for (const button of document.querySelectorAll('button')) button.disabled = isDisabled;
}
addEventListener('submit', () => setButtonsDisabled(true));
addEventListener('pageshow', () => setButtonsDisabled(false));
`;

function formatHashSource(inlineSource: string): string {
  return `'sha256-${createHash('sha256').update(inlineSource).digest('base64')}'`;
}

export const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  'img-src data:',
  `style-src ${formatHashSource(PAGE_STYLES)}`,
  `script-src ${formatHashSource(PAGE_SCRIPT)}`,
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

export function renderLayout(title: string, contentHtml: string): string {
  return `<!doctype html>
<html lang="ar" dir="rtl">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>${title} · ${SIGN_IN_STRINGS.appName}</title>
  <style>${PAGE_STYLES}</style>
  <script>${PAGE_SCRIPT}</script>
</head>
<body>
  <main>
    <img src="data:image/svg+xml;base64,${emblemBase64}" alt="${SIGN_IN_STRINGS.appName}" width="80" height="80">
    <h1>${title}</h1>
    ${contentHtml}
  </main>
</body>
</html>`;
}
