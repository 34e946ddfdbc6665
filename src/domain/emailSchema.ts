import { MAX_EMAIL_LENGTH } from '../constants/limits';
import * as z from 'zod/mini';

import { t } from '../i18n';

/** Accepts only addresses that the server accepts, and outputs them in lowercase. */
export function createEmailSchema(): z.ZodMiniString<string> {
  const error = (): string => t('auth.invalidEmail');
  return z.string().check(
    z.trim(),
    z.toLowerCase(),
    z.maxLength(MAX_EMAIL_LENGTH, { error }),
    z.regex(z.regexes.email, { error }),
    // This pattern adds the limits of a domain label: 63 characters, no trailing hyphen.
    z.regex(z.regexes.html5Email, { error }),
  );
}
