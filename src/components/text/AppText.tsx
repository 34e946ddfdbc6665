import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, colors } from '../../constants/theme';

const VARIANT_CLASSES = {
  live: 'font-display text-live',
  title: 'font-display text-xl',
  heading: 'font-strong text-lg',
  strong: 'font-strong text-base',
  body: 'font-body text-base',
  label: 'font-strong text-sm',
  detail: 'font-body text-sm',
  captionStrong: 'font-strong text-xs',
  caption: 'font-body text-xs',
  codeLarge: 'font-code text-xl',
  code: 'font-code text-base',
  codeSmall: 'font-code text-xs',
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'ink',
  className = '',
  style,
  ...props
}: AppTextProps): ReactNode {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
    />
  );
}
