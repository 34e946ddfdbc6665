const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
/** `1,234` is 1234 in one locale and 1.234 in another. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;

function normalizeSign(text: string): string {
  return text.trim().replace('−', '-');
}

export function hasAmbiguousComma(text: string): boolean {
  return AMBIGUOUS_COMMA_PATTERN.test(normalizeSign(text));
}

/** Reads a number with a decimal point or comma. Returns null for blank or ambiguous `text`. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeSign(text).replace(',', '.');
  const isValid = DECIMAL_PATTERN.test(normalizedText) && !hasAmbiguousComma(text);
  return isValid ? Number(normalizedText) : null;
}

/** Formats `value` for reading, with a typographic minus sign. */
export function formatDecimal(value: number, fractionDigits?: number): string {
  const text = fractionDigits === undefined ? String(value) : value.toFixed(fractionDigits);
  return text.replace('-', '−');
}

/** Formats `value` as the initial text of a number field. */
export function formatFieldValue(value: number | null): string {
  return value?.toLocaleString('en-US', { useGrouping: false, maximumFractionDigits: 20 }) ?? '';
}
