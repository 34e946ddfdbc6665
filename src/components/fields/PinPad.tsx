import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors } from '../../constants/theme';
import { useAsyncAction } from '../../store/useAsyncAction';
import { Button } from '../buttons/Button';
import { describeError } from '../feedback/describeError';
import { ErrorText } from '../feedback/ErrorText';
import { AppText } from '../text/AppText';
import { DigitBoxes } from './DigitBoxes';

const PIN_LENGTH = 4;
const KEY_CLASSES = 'h-[60px] flex-1 items-center justify-center rounded-full';

interface PinPadProps {
  title: string;
  message: string;
  /** Called on the fourth digit. A rejection shows under the boxes; the digits then clear. */
  onSubmit(pin: string): Promise<unknown>;
  onForgotPin?(): void;
}

export function PinPad({ title, message, onSubmit, onForgotPin }: PinPadProps): ReactNode {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const submit = useAsyncAction((pin: string) => onSubmit(pin).finally(() => setDigits('')));

  function appendDigit(digit: string): void {
    if (digits.length === PIN_LENGTH) return;
    submit.clearError();
    setDigits(digits + digit);
    if (digits.length + 1 === PIN_LENGTH) void submit.run(digits + digit);
  }

  function renderKey(digit: string): ReactNode {
    return (
      <Pressable
        key={digit}
        role="button"
        aria-label={digit}
        onPress={() => appendDigit(digit)}
        className={`${KEY_CLASSES} bg-field active:bg-line`}
      >
        <AppText variant="title" maxFontSizeMultiplier={1.4}>
          {digit}
        </AppText>
      </Pressable>
    );
  }

  return (
    <View className="gap-2.5">
      <View className="py-2">
        <AppText variant="title" role="heading" className="text-center">
          {title}
        </AppText>
        <AppText variant="detail" color="muted" className="text-center">
          {message}
        </AppText>
      </View>
      <View
        accessible
        aria-live="polite"
        aria-label={t('common.digitsEntered', { count: digits.length, length: PIN_LENGTH })}
      >
        <DigitBoxes digits={digits} length={PIN_LENGTH} isSecret hasError={Boolean(submit.error)} />
      </View>
      <View className="min-h-5">
        {submit.isRunning && <ActivityIndicator color={colors.brand} />}
        {submit.error ? (
          <ErrorText text={describeError(submit.error)} className="text-center" />
        ) : null}
      </View>
      {['123', '456', '789'].map((row) => (
        <View key={row} className="flex-row gap-3">
          {[...row].map(renderKey)}
        </View>
      ))}
      <View className="flex-row gap-3">
        <View className="flex-1 justify-center">
          {onForgotPin && (
            <Button
              variant="link"
              label={t('auth.forgotPinShort')}
              accessibilityLabel={t('auth.forgotPin')}
              onPress={onForgotPin}
            />
          )}
        </View>
        {renderKey('0')}
        <Pressable
          role="button"
          aria-label={t('common.deleteDigit')}
          disabled={submit.isRunning}
          onPress={() => setDigits(digits.slice(0, -1))}
          className={`${KEY_CLASSES} active:bg-field`}
        >
          <Delete size={26} color={colors.ink} />
        </Pressable>
      </View>
    </View>
  );
}
