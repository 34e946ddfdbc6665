import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ColorName } from '../../constants/theme';
import { AppText } from '../text/AppText';

interface ErrorTextProps {
  text: string;
  color?: ColorName;
  className?: string;
}

/** Announces `text`, because the `alert` role alone makes neither platform's screen reader speak. */
export function ErrorText({ text, color = 'danger', className }: ErrorTextProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
  return (
    <AppText variant="detail" color={color} role="alert" className={className}>
      {text}
    </AppText>
  );
}
