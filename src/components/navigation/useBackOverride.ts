import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useAppNavigation } from './useAppNavigation';

/** While `onBack` is defined, Android's back calls it and the iOS back swipe is off. */
export function useBackOverride(onBack: (() => void) | undefined): void {
  const navigation = useAppNavigation();
  const isActive = useIsFocused() && onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isActive) return;
    navigation.setOptions({ gestureEnabled: false });
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => {
      subscription.remove();
      navigation.setOptions({ gestureEnabled: undefined });
    };
  }, [isActive, navigation]);
}
