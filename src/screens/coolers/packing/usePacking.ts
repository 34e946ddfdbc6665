import { useRef } from 'react';

import { packBottles } from '../../../commands/coolers/packBottles';
import { unpackBottles } from '../../../commands/coolers/unpackBottles';
import { type PositionGate, usePositionGate } from '../../../components/position/usePositionGate';
import { AppError } from '../../../domain/AppError';
import type { PositionStamp } from '../../../domain/position';
import { useWorkspace } from '../../../store/hooks';

export interface Packing {
  gate: PositionGate;
  packCodes(codes: string[]): Promise<string[]>;
  unpackCodes(codes: string[]): Promise<string[]>;
}

/** Asks about low accuracy once for the screen, not once for each bottle. */
export function usePacking(coolerId: string): Packing {
  const workspace = useWorkspace();
  const gate = usePositionGate();
  const hasAcceptedLowAccuracy = useRef(false);

  async function acquirePosition(): Promise<PositionStamp> {
    if (hasAcceptedLowAccuracy.current) return gate.readStamp();
    const position = await gate.acquireStamp();
    if (position === null) throw new AppError('position_required', 'acquireStamp returned null.');
    hasAcceptedLowAccuracy.current = position.isLowAccuracy;
    return position;
  }

  return {
    gate,
    packCodes: async (codes) =>
      packBottles(workspace, { coolerId, codes, position: await acquirePosition() }),
    unpackCodes: async (codes) =>
      unpackBottles(workspace, { coolerId, codes, position: await acquirePosition() }),
  };
}
