import { RefreshControl, type ScrollViewProps } from 'react-native';

import { colors, sizes } from '../../constants/theme';
import { useAsyncAction } from '../../store/useAsyncAction';
import type { ScreenFrameProps } from './ScreenFrame';

export interface ScrollingScreenProps extends ScreenFrameProps {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

export function useScrollProps({
  onRefresh,
  floatingButton,
}: ScrollingScreenProps): ScrollViewProps {
  const refresh = useAsyncAction(async () => onRefresh?.());
  return {
    contentContainerStyle: {
      flexGrow: 1,
      gap: 12,
      paddingHorizontal: sizes.gutter,
      paddingTop: 8,
      paddingBottom: sizes.gutter + (floatingButton ? sizes.add + sizes.gutter : 0),
    },
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        colors={[colors.brand]}
        tintColor={colors.brand}
      />
    ),
  };
}
