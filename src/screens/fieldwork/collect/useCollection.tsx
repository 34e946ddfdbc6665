import { type ReactNode, useState } from 'react';

import type { Position } from '../../../components/position/usePosition';
import { usePositionGate } from '../../../components/position/usePositionGate';
import type { CollectionState } from '../../../database/fieldworkLocations';
import type { CollectionLine } from '../../../domain/fieldwork/collection';
import { useServices } from '../../../store/hooks';
import { type AsyncAction, useAsyncAction } from '../../../store/useAsyncAction';
import { CollectSheet } from './CollectSheet';

interface Collection {
  position: Position;
  /** Opens the confirmation of `lines`, or the blocking page when location access is denied. */
  start: AsyncAction<[lines: CollectionLine[]]>;
  /** Render it in the screen. */
  overlay: ReactNode;
}

export function useCollection(
  state: CollectionState,
  onCollected: (sampleIds: string[]) => void,
): Collection {
  const { location } = useServices();
  const gate = usePositionGate();
  const [lines, setLines] = useState<CollectionLine[] | null>(null);
  const start = useAsyncAction(async (requestedLines: CollectionLine[]) => {
    const isDenied = (await location.getPermission()) === 'denied';
    if (!isDenied || (await gate.acquireStamp())) setLines(requestedLines);
  });
  const overlay = lines ? (
    <CollectSheet
      state={state}
      initialLines={lines}
      gate={gate}
      onCollected={onCollected}
      onClose={() => setLines(null)}
    />
  ) : (
    gate.prompt
  );
  return { position: gate, start, overlay };
}
