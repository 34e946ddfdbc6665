import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';

import type { Tone } from '../../constants/theme';
import {
  describeDeadline,
  describeRemainingTime,
  getHoldUrgency,
  type HoldDeadline,
  type HoldUrgency,
} from '../../domain/holdTimes';
import { useCurrentTime } from '../../store/useCurrentTime';
import { Chip } from './Chip';

const URGENCY_TONES: Record<HoldUrgency, Tone> = {
  expired: 'danger',
  critical: 'danger',
  near: 'warning',
  normal: 'neutral',
};

interface HoldTimeChipProps {
  deadline: HoldDeadline | null;
  showsAnalysis?: boolean;
}

/** Counts down to `deadline`. It renders nothing for null. */
export function HoldTimeChip({ deadline, showsAnalysis }: HoldTimeChipProps): ReactNode {
  const currentTime = useCurrentTime();
  if (deadline === null) return null;
  const formatLabel = showsAnalysis ? describeDeadline : describeRemainingTime;
  return (
    <Chip
      icon={Timer}
      tone={URGENCY_TONES[getHoldUrgency(deadline, currentTime)]}
      label={formatLabel(deadline, currentTime)}
    />
  );
}
