import { type Palette, PALETTES } from '@intro-network/contracts/palette';

const DARK = '(prefers-color-scheme: dark)';
const CONTRAST = '(prefers-contrast: more)';

const rule = (media: string, palette: Palette) =>
  `@media ${media} { :root { ${Object.entries(palette)
    .map(([role, colour]) => `--${role}: ${colour};`)
    .join(' ')} } }`;

/** The app's palettes as CSS variables, chosen by the system's settings. */
export const Colours = () => (
  <style>
    {rule('all', PALETTES.light) +
      rule(DARK, PALETTES.dark) +
      rule(CONTRAST, PALETTES.lightContrast) +
      rule(`${DARK} and ${CONTRAST}`, PALETTES.darkContrast)}
  </style>
);
