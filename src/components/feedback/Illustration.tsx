import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';

interface IllustrationProps {
  /** The subject, drawn on the label. */
  icon: LucideIcon;
  scale?: number;
}

/** A sample vial beside its label. */
export function Illustration({ icon: Icon, scale = 1 }: IllustrationProps): ReactNode {
  return (
    <View aria-hidden className="self-center">
      <Svg width={200 * scale} height={160 * scale} viewBox="0 0 200 160">
        <Circle cx={100} cy={80} r={76} fill={colors['brand-tint']} />
        <Circle cx={166} cy={30} r={13} fill={colors.active} />
        <Path
          d="M6 120c18 22 44 26 74 24s78-2 112-30"
          fill="none"
          stroke={colors.brand}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
        <G stroke={colors.ink} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
          <Rect x={76} y={30} width={80} height={98} rx={16} fill={colors.white} />
          <Path d="M94 100h44M94 111h26" />
          <G transform="rotate(-12 58 92)">
            <Path d="M44 60h28v54a14 14 0 0 1-28 0z" fill={colors.white} />
            <Path d="M44 88c9-6 19 6 28 0v26a14 14 0 0 1-28 0z" fill={colors.active} />
            <Rect x={40} y={46} width={36} height={16} rx={5} fill={colors.brand} />
          </G>
        </G>
      </Svg>
      <View className="absolute" style={{ left: 95 * scale, top: 45 * scale }}>
        <Icon size={42 * scale} strokeWidth={1.75} color={colors.brand} />
      </View>
    </View>
  );
}
