import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import Mail from 'lucide-react-native/icons/mail';
import { useForm, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { createEmailSchema } from '../../domain/emailSchema';

const resolver = standardSchemaResolver(z.object({ email: createEmailSchema() }));

export const EMAIL_FIELD_PROPS = {
  icon: Mail,
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

export function useEmailForm(initialEmail = ''): UseFormReturn<{ email: string }> {
  return useForm({ resolver, defaultValues: { email: initialEmail } });
}
