import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { buildBrandMarkSvg } from '../../constants/brandMark';

export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <View aria-hidden>
      <SvgXml xml={buildBrandMarkSvg()} width={size} height={size} />
    </View>
  );
}
