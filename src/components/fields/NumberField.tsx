import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { AppText } from '../text/AppText';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'trailing'> {
  unit?: string;
  /** Hides the ± key, for a value that cannot be negative. */
  isUnsigned?: boolean;
}

/** Holds text, which a schema of `fieldSchemas.ts` parses. The decimal keypad has no minus key. */
export function NumberField({ unit, isUnsigned, ...props }: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const { label, value = '', onChangeText } = props;
  const toggleSign = (): void => onChangeText?.(/^[-−]/.test(value) ? value.slice(1) : `-${value}`);
  const trailing = (
    <>
      {unit ? <AppText color="muted">{unit}</AppText> : null}
      {!isUnsigned && (
        <View className="-mr-3">
          <IconButton
            icon={Diff}
            label={t('common.changeSign', { label })}
            color="muted"
            isPlain
            onPress={toggleSign}
          />
        </View>
      )}
    </>
  );
  return <TextField inputMode="decimal" returnKeyType="done" {...props} trailing={trailing} />;
}
