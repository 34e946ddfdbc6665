import type { Bottle, CoolerContents } from '../../domain/custody/contents';
import type { EventOf } from '../../domain/custody/events';
import { findLatestEvent } from '../../domain/custody/order';
import type { PositionStamp } from '../../domain/position';
import { joinDetails } from '../../domain/text';
import { t } from '../../i18n';
import { createCustodyEvent } from '../custody/createCustodyEvent';
import type { CommandScope } from '../runCommand';

export interface PackingValues {
  coolerId: string;
  /** Scanned, typed or selected bottle codes. */
  codes: string[];
  position: PositionStamp;
}

export function createPackingEvents<Type extends 'packed' | 'unpacked'>(
  scope: CommandScope,
  type: Type,
  bottles: Bottle[],
  { coolerId, position }: PackingValues,
): Promise<EventOf<Type>[]> {
  const latestEvents = bottles.flatMap((bottle) => findLatestEvent(bottle.events) ?? []);
  const pendingEvents = latestEvents.map((previous) =>
    createCustodyEvent<'packed' | 'unpacked'>(scope, {
      type,
      subjectType: 'sample',
      subjectId: previous.subjectId,
      previous,
      position,
      details: { coolerId },
    }),
  );
  return Promise.all(pendingEvents) as Promise<EventOf<Type>[]>;
}

export function summarizePacking({ cooler }: CoolerContents, bottles: Bottle[]): string {
  const count = bottles.length;
  return joinDetails(cooler.name, count > 1 ? t('terms.bottleCount', { count }) : bottles[0]?.code);
}
