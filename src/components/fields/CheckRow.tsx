import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { colors } from '../../constants/theme';
import { Row } from '../cards/Row';

interface CheckRowProps {
  label: string;
  detail?: string;
  isCode?: boolean;
  isChecked: boolean;
  role?: 'checkbox' | 'radio';
  onChange(isChecked: boolean): void;
}

export function CheckRow({
  label,
  detail,
  isCode,
  isChecked,
  role = 'checkbox',
  onChange,
}: CheckRowProps): ReactNode {
  const mark = (
    <View
      className={`h-7 w-7 items-center justify-center border-2 ${role === 'radio' ? 'rounded-full' : 'rounded-lg'} ${isChecked ? 'border-brand bg-brand' : 'border-outline bg-white'}`}
    >
      {isChecked && <Check size={18} strokeWidth={3} color={colors.white} />}
    </View>
  );
  return (
    <Pressable
      role={role}
      aria-label={label}
      accessibilityHint={detail}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      className="active:opacity-60"
    >
      <Row title={label} detail={detail} isCode={isCode} trailing={mark} />
    </Pressable>
  );
}
