import { AppError } from '../../domain/AppError';
import { i18n, t } from '../../i18n';

export function describeErrorCode(code: string, values: AppError['values'] = {}): string {
  return i18n.exists(`errors.${code}`, values)
    ? t(`errors.${code}`, values)
    : t('errors.unexpected');
}

/** Returns the text that users read for `error`. Technical messages never reach them. */
export function describeError(error: unknown): string {
  return error instanceof AppError
    ? describeErrorCode(error.code, error.values)
    : t('errors.unexpected');
}
