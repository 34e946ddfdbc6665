import { memo, type ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';
import { createQrShape } from '../../domain/labels/barcodes';

interface QrSymbolProps {
  text: string;
  size: number;
  errorCorrectionLevel?: Parameters<typeof createQrShape>[1];
}

/** The surrounding view provides the quiet zone. */
export const QrSymbol = memo(function QrSymbol({
  text,
  size,
  errorCorrectionLevel,
}: QrSymbolProps): ReactNode {
  const { moduleCount, path } = createQrShape(text, errorCorrectionLevel);
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${moduleCount} ${moduleCount}`}>
      <Rect width={moduleCount} height={moduleCount} fill={colors.white} />
      <Path d={path} fill={colors.action} />
    </Svg>
  );
});
