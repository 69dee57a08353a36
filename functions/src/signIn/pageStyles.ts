import { type Palette, PALETTES } from '@/constants/palettes';

function declareColors(palette: Palette): string {
  const declarations = Object.entries(palette).map(([token, color]) => `--${token}:${color};`);
  return `:root { ${declarations.join('')} }`;
}

export const PAGE_STYLES = `
${declareColors(PALETTES.light)}
@media (prefers-color-scheme: dark) { ${declareColors(PALETTES.dark)} }
* { box-sizing: border-box; }
body {
  margin: 0; min-height: 100dvh; padding: 24px 16px;
  background: linear-gradient(var(--pageTop), var(--pageMiddle), var(--page));
  color: var(--text); font: 1rem/1.7 system-ui, sans-serif;
}
main { max-width: 400px; margin: auto; text-align: center; }
img { display: block; margin: auto; border-radius: 20px; background: ${PALETTES.light.primary}; }
h1 { margin: 12px 0 4px; font-size: 1.5rem; }
p { margin: 0 0 16px; color: var(--secondaryText); }
bdi { display: block; color: var(--text); font-weight: 600; overflow-wrap: anywhere; }
label { display: block; margin-bottom: 4px; font-weight: 600; text-align: start; }
input {
  width: 100%; min-height: 52px; padding: 8px 16px; border: 1px solid var(--controlBorder);
  border-radius: 12px; background: var(--card); color: inherit; font: inherit;
}
input[name=code] { font-size: 1.5rem; letter-spacing: 0.3em; text-align: center; }
input[aria-invalid] { border-color: var(--error); }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 1px; }
#error {
  margin: 8px 0 0; padding: 8px 12px; border-radius: 8px;
  background: var(--errorFill); color: var(--error); font-size: 0.875rem; text-align: start;
}
button, a {
  min-height: 48px; padding: 10px 16px; border: 0; border-radius: 999px; background: none;
  color: var(--primary); font: inherit; font-weight: 600; text-decoration: none; cursor: pointer;
}
button:active, button:disabled, a:active { opacity: 0.6; }
.primary { width: 100%; margin: 16px 0; background: var(--primary); color: var(--onPrimary); }
.hint { margin-bottom: 4px; color: var(--mutedText); font-size: 0.875rem; }
.secondary-actions { display: flex; flex-wrap: wrap; justify-content: center; }
`;
