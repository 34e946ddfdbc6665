import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';

export function useIsTab(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}
