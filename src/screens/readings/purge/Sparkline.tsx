import type { ReactNode } from 'react';
import Svg, { Circle, Polyline, Rect } from 'react-native-svg';

import { colors, TONES } from '../../../constants/theme';
import {
  type ParameterTrend,
  STABILIZATION_ROW_COUNT,
} from '../../../domain/readings/stabilization';

const WIDTH = 84;
const HEIGHT = 34;
const PADDING = 5;
const MAX_POINT_COUNT = 12;

/** Plots the latest values, with a band behind the three that decide stability. */
export function Sparkline({ trend }: { trend: ParameterTrend }): ReactNode {
  const values = trend.values.slice(-MAX_POINT_COUNT);
  if (values.length === 0) return null;
  const { foreground, background } = TONES[trend.isStable ? 'success' : 'warning'];
  const maxValue = Math.max(...values);
  const span = maxValue - Math.min(...values);
  const points = values.map((value, index) => ({
    x: PADDING + (WIDTH - 2 * PADDING) * (values.length > 1 ? index / (values.length - 1) : 1),
    y: PADDING + (HEIGHT - 2 * PADDING) * (span > 0 ? (maxValue - value) / span : 0.5),
  }));
  const bandPoints = points.slice(-STABILIZATION_ROW_COUNT);
  const bandLeft = bandPoints[0]!.x - PADDING;
  const bandTop = Math.min(...bandPoints.map(({ y }) => y)) - PADDING;
  const bandBottom = Math.max(...bandPoints.map(({ y }) => y)) + PADDING;
  const lastPoint = points.at(-1)!;
  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT}>
      <Rect
        x={bandLeft}
        y={bandTop}
        width={WIDTH - bandLeft}
        height={bandBottom - bandTop}
        rx={4}
        fill={colors[background]}
      />
      <Polyline
        points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
        fill="none"
        stroke={colors[foreground]}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={lastPoint.x} cy={lastPoint.y} r={2.5} fill={colors[foreground]} />
    </Svg>
  );
}
