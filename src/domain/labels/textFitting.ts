import { cleanText, joinDetails } from '../text';

const ELLIPSIS = '...';
/** More characters than any label holds in one row. */
const MAX_PART_LENGTH = 240;
/** Upper bounds of character widths in ZPL font 0, in em. Any other character counts as 1. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ .,:;'!()/·fijltI]/, 0.3],
  [/[mwMW]/, 0.82],
  [/[a-z0-9]/, 0.49],
  [/[A-Z]/, 0.6],
];
const REPLACEMENTS: [RegExp, string][] = [
  [/\s+/g, ' '],
  [/≤/g, '<='],
  [/≥/g, '>='],
  [/−/g, '-'],
  [/×/g, 'x'],
  [/\u03BC/g, '\u00B5'],
];

/** Replaces common characters that font 0 lacks, such as the subscript in `HNO₃`. */
function normalizeLabelText(text: string): string {
  const replacedText = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
  return cleanText(replacedText)
    .normalize('NFC')
    .replace(/[₀-₉]/g, (digit) => digit.normalize('NFKC'));
}

export function measureTextEm(text: string): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? 1;
  }
  return widthEm;
}

/** Breaks at spaces. The last line takes all remaining words, so it can exceed `widthEm`. */
function wrapText(text: string, widthEm: number, lineCount: number): string[] {
  const words = text.split(' ');
  let usedEm = 0;
  const breakIndex = words.findIndex((word) => (usedEm += measureTextEm(`${word} `)) > widthEm);
  if (lineCount === 1 || breakIndex < 1) return [text];
  const remainder = words.slice(breakIndex).join(' ');
  return [words.slice(0, breakIndex).join(' '), ...wrapText(remainder, widthEm, lineCount - 1)];
}

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength
    ? characters.slice(0, maxLength).join('').trimEnd() + ELLIPSIS
    : text;
}

/** Joins `parts` into at most `lineCount` lines of `widthEm`, shortening the longest parts first. */
export function fitText(parts: string[], widthEm: number, lineCount: number): string[] {
  const normalizedParts = parts.map(normalizeLabelText);
  const wrapParts = (maxLength: number): string[] =>
    wrapText(
      joinDetails(...normalizedParts.map((part) => truncateText(part, maxLength))),
      widthEm,
      lineCount,
    );
  // A binary search for the greatest part length that fits.
  let [low, high] = [0, MAX_PART_LENGTH];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (wrapParts(middle).every((line) => measureTextEm(line) <= widthEm)) low = middle;
    else high = middle - 1;
  }
  return wrapParts(low);
}
