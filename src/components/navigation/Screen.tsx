import type { ReactNode } from 'react';

import { ContentScrollView } from '../scrolling/ContentScrollView';
import { ScreenFrame } from './ScreenFrame';
import { type ScrollingScreenProps, useScrollProps } from './useScrollProps';

/** A scrolling column of `children`. Use `ListScreen` for content that grows with the data. */
export function Screen(props: ScrollingScreenProps): ReactNode {
  return (
    <ScreenFrame {...props}>
      <ContentScrollView {...useScrollProps(props)}>{props.children}</ContentScrollView>
    </ScreenFrame>
  );
}
