import * as z from 'zod/mini';

import { MAX_TEMPERATURE_C, MAX_TEXT_LENGTH } from '../../constants/limits';
import { t } from '../../i18n';
import { createNumberSchema, createOptionalTextSchema } from '../fieldSchemas';

export const REJECTION_REASONS = ['broken', 'missing', 'headspace', 'mislabeled'] as const;

const choiceError = { error: () => t('lab.chooseOne') };

/** No answer has a default, because the receiver attests each one. */
export const receiptSchema = z
  .object({
    isSealIntact: z.boolean(choiceError),
    temperatureC: createNumberSchema({ min: -MAX_TEMPERATURE_C, max: MAX_TEMPERATURE_C }),
    isIcePresent: z.boolean(choiceError),
    areBottlesAcceptable: z.boolean(choiceError),
    rejectedSamples: z.array(
      z.object({
        code: z.string(),
        reason: z.pipe(z.string(), z.enum(REJECTION_REASONS, choiceError)),
      }),
    ),
    note: createOptionalTextSchema(MAX_TEXT_LENGTH),
  })
  .check(
    z.refine((values) => values.areBottlesAcceptable || values.rejectedSamples.length > 0, {
      path: ['rejectedSamples'],
      error: () => t('lab.chooseBottles'),
    }),
  );

export type ReceiptInput = z.input<typeof receiptSchema>;
export type ReceiptOutput = z.output<typeof receiptSchema>;
