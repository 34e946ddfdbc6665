import { MAX_SHORT_CODE_LENGTH } from '../../constants/limits';

// server/projects/short_codes.py passes the same fixture.

const FALLBACK_CODE = 'LOC';

/** Shortens the longest word until the code fits. Numbers stay whole. */
function abbreviateName(name: string): string {
  const text = name
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toUpperCase();
  let tokens: string[] = text.match(/[A-Z]+|[0-9]+/g) ?? [];
  while (tokens.join('').length > MAX_SHORT_CODE_LENGTH) {
    const wordLengths = tokens.map((token) => (/\d/.test(token) ? 0 : token.length));
    const maxLength = Math.max(...wordLengths);
    if (maxLength <= 1) break;
    const longestIndex = wordLengths.indexOf(maxLength);
    tokens = tokens.map((token, index) => (index === longestIndex ? token.slice(0, -1) : token));
  }
  return tokens.join('').slice(-MAX_SHORT_CODE_LENGTH) || FALLBACK_CODE;
}

/** Returns a location short code for `name` that is not in `takenCodes`. */
export function deriveShortCode(name: string, takenCodes: ReadonlySet<string>): string {
  const baseCode = abbreviateName(name);
  let code = baseCode;
  let counter = 1;
  while (takenCodes.has(code)) {
    // The jump after 9 keeps thousands of equal base codes linear.
    counter = Math.max(counter + 1, counter >= 9 ? takenCodes.size : 0);
    // A bare digit would turn MW1 into MW12, which reads as another well.
    const suffix = `X${counter}`;
    code = baseCode.slice(0, MAX_SHORT_CODE_LENGTH - suffix.length) + suffix;
  }
  return code;
}
