import * as z from 'zod/mini';

import { MAX_MAGNITUDE, MAX_NAME_LENGTH } from '../constants/limits';
import { t } from '../i18n';
import { formatDecimal, hasAmbiguousComma, parseDecimal } from './numbers';
import { cleanText } from './text';

/** Parses the text of one form field into `Output`. */
type FieldSchema<Output> = z.ZodMiniType<Output, string>;

interface NumberRange {
  min?: number;
  max?: number;
  isInteger?: boolean;
}

function createFieldSchema<Output>(
  findError: (text: string) => string | null,
  parseText: (text: string) => Output,
): FieldSchema<Output> {
  const parser = z.transform((input: string, context) => {
    const text = cleanText(input);
    const message = findError(text);
    if (message !== null) context.issues.push({ code: 'custom', message, input });
    return parseText(text);
  });
  return z.pipe(z.string(), parser) as FieldSchema<Output>;
}

function findLengthError(text: string, maxLength: number): string | null {
  return text.length > maxLength ? t('validation.tooLong', { count: maxLength }) : null;
}

function findNumberError(text: string, range: NumberRange): string | null {
  const { min = -MAX_MAGNITUDE, max = MAX_MAGNITUDE, isInteger = false } = range;
  if (hasAmbiguousComma(text)) {
    return t('validation.ambiguousNumber', {
      whole: text.replace(',', ''),
      decimal: text.replace(',', '.'),
    });
  }
  const value = parseDecimal(text);
  if (value === null) return t('validation.number');
  if (isInteger && !Number.isInteger(value)) return t('validation.integer');
  if (value < min || value > max) {
    return t('validation.range', { min: formatDecimal(min), max: formatDecimal(max) });
  }
  return null;
}

export function createTextSchema(maxLength = MAX_NAME_LENGTH): FieldSchema<string> {
  return createFieldSchema(
    (text) => (text ? findLengthError(text, maxLength) : t('validation.required')),
    String,
  );
}

export function createOptionalTextSchema(maxLength = MAX_NAME_LENGTH): FieldSchema<string> {
  return createFieldSchema((text) => findLengthError(text, maxLength), String);
}

export function createNumberSchema(range: NumberRange = {}): FieldSchema<number> {
  return createFieldSchema(
    (text) => findNumberError(text, range),
    (text) => parseDecimal(text) ?? NaN,
  );
}

/** Blank text is null, never zero. */
export function createOptionalNumberSchema(range: NumberRange = {}): FieldSchema<number | null> {
  return createFieldSchema((text) => (text ? findNumberError(text, range) : null), parseDecimal);
}
