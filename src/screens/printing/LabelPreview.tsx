import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../../components/text/AppText';
import { colors } from '../../constants/theme';
import { createCode128Shape, QR_ERROR_CORRECTION } from '../../domain/labels/barcodes';
import type { LabelContent } from '../../domain/labels/content';
import { fitText } from '../../domain/labels/textFitting';

const MAX_ROW_WIDTH_EM = 22;
const QR_SIZES = { bottle: 80, seal: 136 };

function Barcode({ code }: { code: string }): ReactNode {
  const { moduleCount, path } = createCode128Shape(code);
  return (
    <Svg width="100%" height={40} viewBox={`0 0 ${moduleCount} 1`} preserveAspectRatio="none">
      <Path d={path} fill={colors.action} />
    </Svg>
  );
}

/** A picture of the label, so its text does not follow the system's font size. */
export const LabelPreview = memo(function LabelPreview({
  label,
}: {
  label: LabelContent;
}): ReactNode {
  const { t } = useTranslation();
  const { kind, code, qrText } = label;
  const lines = label.rows.flatMap((parts) => fitText(parts, MAX_ROW_WIDTH_EM, 1));
  return (
    <View
      accessible
      role="img"
      aria-label={t('printing.labelPreview', { code })}
      accessibilityHint={lines.join(', ')}
      className="grow justify-between gap-3 rounded-xl border border-ink bg-white p-3.5"
    >
      <View className="flex-row gap-3">
        <View className="flex-1">
          <AppText variant="code" allowFontScaling={false}>
            {code}
          </AppText>
          {lines.map((line, index) => (
            <AppText
              key={index}
              variant={index === 0 || index === lines.length - 1 ? 'captionStrong' : 'caption'}
              allowFontScaling={false}
              style={{ fontSize: kind === 'seal' ? 12 : 13, lineHeight: 19 }}
            >
              {line}
            </AppText>
          ))}
        </View>
        <QRCode value={qrText} size={QR_SIZES[kind]} ecl={QR_ERROR_CORRECTION} />
      </View>
      {kind === 'bottle' && <Barcode code={code} />}
    </View>
  );
});
