import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable } from 'react-native';

import { colors } from '../../constants/theme';
import { AppText } from '../text/AppText';
import { FieldFrame, type FieldProps, getControlClasses } from './FieldFrame';

interface PressableFieldProps extends FieldProps {
  /** Empty text shows a prompt to choose. */
  text: string;
  icon: LucideIcon;
  onPress(): void;
}

/** A field whose value is chosen in a sheet or a picker. */
export function PressableField({
  text,
  icon: Icon,
  onPress,
  ...fieldProps
}: PressableFieldProps): ReactNode {
  const { t } = useTranslation();
  return (
    <FieldFrame {...fieldProps}>
      <Pressable
        role="button"
        aria-label={fieldProps.label}
        aria-valuetext={text}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className={`${getControlClasses(fieldProps.error)} py-2 active:opacity-70`}
      >
        <AppText color={text ? 'ink' : 'muted'} className="flex-1" numberOfLines={2}>
          {text || t('common.choose')}
        </AppText>
        <Icon size={20} color={colors.muted} />
      </Pressable>
    </FieldFrame>
  );
}
