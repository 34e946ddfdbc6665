const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F-\u009F]/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Trims `text` and removes what PostgreSQL refuses: control characters and lone surrogates. */
export function cleanText(text: string): string {
  return text
    .replace(SURROGATES, (match) => (match.length === 2 ? match : ''))
    .replace(CONTROL_CHARACTERS, '')
    .trim();
}

export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => [...word].slice(0, 1));
  return [letters[0], ...letters.slice(1).slice(-1)].join('').toUpperCase();
}

/** Orders `MW-2` before `MW-10`. */
export const compareNames = new Intl.Collator('en', { numeric: true, sensitivity: 'base' }).compare;

/** Ignores letter case and repeated spaces, as the server's location import does. */
export function isSameName(left: string, right: string): boolean {
  const normalizeName = (name: string): string => name.replace(/\s+/g, ' ').toLowerCase();
  return normalizeName(left) === normalizeName(right);
}

/** True when every word of `searchText` occurs in one of `values`. */
export function matchesSearch(searchText: string, ...values: (string | undefined)[]): boolean {
  const text = values.join(' ').toLowerCase();
  return searchText
    .toLowerCase()
    .split(/\s+/)
    .every((word) => text.includes(word));
}

/** Joins the present `parts` into one detail line. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
