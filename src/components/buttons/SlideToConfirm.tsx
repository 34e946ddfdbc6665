import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { type ReactNode, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { colors, sizes } from '../../constants/theme';
import { AppText } from '../text/AppText';

const TRACK_PADDING = 4;
const CONFIRM_FRACTION = 0.8;

interface SlideToConfirmProps {
  label: string;
  onConfirm(): void;
  isDisabled?: boolean;
  isBusy?: boolean;
}

/** A screen reader activates it like a button. */
export function SlideToConfirm({
  label,
  onConfirm,
  isDisabled,
  isBusy,
}: SlideToConfirmProps): ReactNode {
  const [trackWidth, setTrackWidth] = useState(0);
  const offset = useSharedValue(0);
  const maxOffset = Math.max(trackWidth - sizes.target - 2 * TRACK_PADDING, 1);
  const isEnabled = !isDisabled && !isBusy;
  const gesture = Gesture.Pan()
    .enabled(isEnabled)
    // The thumb rests where the iOS back swipe starts, so this gesture must activate first.
    .minDistance(0)
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.min(Math.max(event.translationX, 0), maxOffset)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && event.translationX >= maxOffset * CONFIRM_FRACTION) onConfirm();
      offset.set(withTiming(0));
    });
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      aria-disabled={!isEnabled}
      accessibilityActions={[{ name: 'activate', label }]}
      onAccessibilityAction={() => isEnabled && onConfirm()}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      className={`grow justify-center rounded-full bg-brand-tint ${isDisabled ? 'opacity-40' : ''}`}
      style={{ padding: TRACK_PADDING }}
    >
      <AppText
        variant="strong"
        color="brand"
        className="absolute inset-x-14 text-center"
        numberOfLines={1}
      >
        {label}
      </AppText>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[{ width: sizes.target }, thumbStyle]}>
          <View className="h-target w-target items-center justify-center rounded-full bg-brand">
            {isBusy ? (
              <ActivityIndicator color={colors.white} />
            ) : (
              <ChevronsRight size={22} color={colors.white} />
            )}
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
