import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { ScreenFrame } from './ScreenFrame';
import { type ScrollingScreenProps, useScrollProps } from './useScrollProps';

/** A scrolling column of `children`. Use `ListScreen` for content that grows with the data. */
export function Screen(props: ScrollingScreenProps): ReactNode {
  return (
    <ScreenFrame {...props}>
      <ScrollView {...useScrollProps(props)}>{props.children}</ScrollView>
    </ScreenFrame>
  );
}
