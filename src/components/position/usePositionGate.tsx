import { type ReactNode, useEffect, useState } from 'react';

import type { PositionStamp } from '../../domain/position';
import { useServices } from '../../store/hooks';
import { PositionPrompt } from './PositionPrompt';
import { type Position, usePosition } from './usePosition';

interface PositionRequest {
  resolve(stamp: PositionStamp | null): void;
}

export interface PositionGate extends Position {
  /** Resolves with the position to record, or with null when the user is blocked or cancels. */
  acquireStamp(): Promise<PositionStamp | null>;
  /** Render it in the screen. Close any sheet first: iOS presents one sibling modal at a time. */
  prompt: ReactNode;
}

/** The GPS rule for significant events: an accurate fix, or the user's choice to go without. */
export function usePositionGate(options?: Parameters<typeof usePosition>[0]): PositionGate {
  const { location } = useServices();
  const position = usePosition(options);
  const { stamp, readStamp, permission, requestPermission } = position;
  const [request, setRequest] = useState<PositionRequest | null>(null);

  useEffect(() => {
    const currentStamp = readStamp();
    if (permission === 'granted' && !currentStamp.isLowAccuracy) request?.resolve(currentStamp);
  }, [permission, readStamp, request, stamp]);

  async function acquireStamp(): Promise<PositionStamp | null> {
    const isGranted =
      (await location.getPermission()) === 'granted' || (await requestPermission()) === 'granted';
    if (isGranted && !readStamp().isLowAccuracy) return readStamp();
    return new Promise<PositionStamp | null>((resolve) => setRequest({ resolve })).finally(() =>
      setRequest(null),
    );
  }

  const prompt = request && (
    <PositionPrompt
      position={position}
      onAcceptLowAccuracy={() => request.resolve(readStamp())}
      onClose={() => request.resolve(null)}
    />
  );
  return { ...position, acquireStamp, prompt };
}
