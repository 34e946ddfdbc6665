import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { colors } from '../../constants/theme';

/** A vial, a sealed cooler and a lab flask on one dotted path. It fills the free height. */
export function WelcomeIllustration(): ReactNode {
  return (
    <View aria-hidden className="min-h-[150px] grow">
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 0 340 270">
          <Circle cx={170} cy={135} r={128} fill={colors['brand-tint']} />
          <Circle cx={282} cy={44} r={20} fill={colors.active} />
          <Path
            d="M44 100c6-36 52-52 96-42M200 58c44-6 86 22 92 64M10 226c50 30 110 22 160 20s112 8 160-20"
            fill="none"
            stroke={colors.brand}
            strokeWidth={3.5}
            strokeLinecap="round"
            strokeDasharray="0.1 10"
          />
          <G stroke={colors.ink} strokeWidth={2.5} strokeLinecap="round" strokeLinejoin="round">
            <Path
              d="M170 88c-14-16-20-26-20-36a20 20 0 0 1 40 0c0 10-6 20-20 36z"
              fill={colors.brand}
            />
            <Circle cx={170} cy={52} r={7} fill={colors.white} />

            <G transform="rotate(-12 54 166)">
              <Path d="M36 130h36v66a18 18 0 0 1-36 0z" fill={colors.white} />
              <Path d="M36 148c12-7 24 7 36 0v48a18 18 0 0 1-36 0z" fill={colors.active} />
              <Rect x={36} y={162} width={36} height={26} fill={colors.white} />
              <Path d="M44 169v12M49 169v12M57 169v12M64 169v12" />
              <Rect x={31} y={113} width={46} height={19} rx={6} fill={colors.brand} />
            </G>

            <Path d="M144 120v-8a8 8 0 0 1 8-8h36a8 8 0 0 1 8 8v8" fill="none" />
            <Path
              d="M106 142h128l-5 70a14 14 0 0 1-14 13h-90a14 14 0 0 1-14-13z"
              fill={colors.white}
            />
            <Rect x={99} y={120} width={142} height={24} rx={9} fill={colors.brand} />
            <Path d="M150 120h40v66a6 6 0 0 1-6 6h-28a6 6 0 0 1-6-6z" fill={colors.active} />
            <Path d="M158 158h9v9h-9zM173 158h9v9h-9zM158 173h9v9h-9z" fill={colors.white} />
            <Path d="M173 173h4v5h5v4M173 182h1M159 134h22M159 143h13M126 208h22" fill="none" />

            <Path
              d="M282 136v26l-22 40a9 9 0 0 0 8 13h48a9 9 0 0 0 8-13l-22-40v-26z"
              fill={colors.white}
            />
            <Path
              d="M270 184c15-7 29 7 44 0l10 18a9 9 0 0 1-8 13h-48a9 9 0 0 1-8-13z"
              fill={colors.active}
            />
            <Path d="M277 136h30M284 199l6 6 11-11" fill="none" />
          </G>
        </Svg>
      </View>
    </View>
  );
}
