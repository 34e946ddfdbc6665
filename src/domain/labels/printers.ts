import * as z from 'zod/mini';

import { t } from '../../i18n';
import { createNumberSchema, createTextSchema } from '../fieldSchemas';

export const LABEL_SIZES = ['2x1', '3x2', '4x2'] as const;
export const RESOLUTIONS = [203, 300] as const;

const MAX_HOST_LENGTH = 253;

export interface LabelFormat {
  labelSize: (typeof LABEL_SIZES)[number];
  dpi: (typeof RESOLUTIONS)[number];
}

export interface PrinterAddress {
  host: string;
  port: number;
}

export interface PrinterValues extends LabelFormat, PrinterAddress {
  name: string;
}

export interface SavedPrinter extends PrinterValues {
  id: string;
  /** True once it has answered a status query. From then on, no reply means a fault. */
  reportsStatus: boolean;
}

function isValidHost(host: string): boolean {
  return /^[\d.]+$/.test(host) ? z.regexes.ipv4.test(host) : z.regexes.hostname.test(host);
}

export const printerSchema = z.object({
  name: createTextSchema(),
  host: createTextSchema(MAX_HOST_LENGTH).check(
    z.refine(isValidHost, t('printing.form.hostError')),
  ),
  port: createNumberSchema({ min: 1, max: 65_535, isInteger: true }),
  labelSize: z.enum(LABEL_SIZES),
  dpi: z.literal(RESOLUTIONS),
});
