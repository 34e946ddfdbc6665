import { colors } from './theme';

/** A vial at the end of a dotted trail, in a 100 by 100 box. */
export const BRAND_GLYPH = `
<g transform="rotate(18 60 46)">
  <path d="M49 28h22v33a11 11 0 0 1-22 0z" fill="${colors.white}"/>
  <path d="M49 46c7-5 15 5 22 0v15a11 11 0 0 1-22 0z" fill="${colors.active}"/>
  <rect x="45" y="15" width="30" height="10" rx="4" fill="${colors.white}"/>
</g>
<circle cx="43" cy="79" r="4.4" fill="${colors.active}"/>
<circle cx="30.5" cy="76" r="3.6" fill="${colors.white}"/>
<circle cx="22.5" cy="68" r="2.8" fill="${colors.white}"/>`;

export function buildBrandMarkSvg(cornerRadius = 24): string {
  const tile = `<rect width="100" height="100" rx="${cornerRadius}" fill="${colors.brand}"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${tile}${BRAND_GLYPH}</svg>`;
}
