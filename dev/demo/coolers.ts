import type { ReceiptCondition } from '../../src/commands/custody/recipientEvents';
import { acceptOffer } from '../../src/commands/custody/acceptOffer';
import { offerCooler } from '../../src/commands/custody/offerCooler';
import { logPrints } from '../../src/commands/printing/logPrints';
import { loadSealLabel } from '../../src/database/labelsForSeals';
import type { ScannedSeal } from '../../src/domain/custody/qrCodes';
import type { Sample } from '../../src/domain/records';
import {
  applySeal,
  buildConfirmation,
  createOffer,
  createPackedCooler,
  GOOD_CONDITION,
  receiveAtLab,
} from '../../test/support/custody';
import { buildPositionStamp } from '../../test/support/phone';
import { PRINTER_VALUES } from '../../test/support/printer';
import { TEST_PIN } from '../logins/signIn';
import type { DemoTeam } from './team';

const LAB_FIX = { lat: 44.73418, lon: -85.58127, accuracyM: 9 };

export async function packAndSeal(
  team: DemoTeam,
  name: string,
  samples: Sample[],
): Promise<ScannedSeal> {
  const { tech } = team.phones;
  team.advanceMinutes(6);
  const cooler = await createPackedCooler(tech, samples, name);
  team.advanceMinutes(4);
  const seal = await applySeal(tech, cooler.id);
  const sealLabel = await loadSealLabel(tech.database, cooler.id);
  if (!sealLabel || sealLabel === 'unsealed') throw new Error(`Cooler ${name} has no seal label.`);
  await logPrints(tech, [sealLabel.label], 'printer', PRINTER_VALUES.name);
  return seal;
}

export async function handToCourier(team: DemoTeam, seal: ScannedSeal): Promise<void> {
  const { tech, courier } = team.phones;
  team.advanceMinutes(35);
  const ticket = await createOffer(tech, courier, seal);
  team.advanceMinutes(1);
  await acceptOffer(courier, { ticket, seal, ...buildConfirmation(courier) });
  await team.syncPhones(tech, courier);
}

/** The courier holds the cooler. */
export async function deliverToLab(
  team: DemoTeam,
  seal: ScannedSeal,
  condition: Partial<ReceiptCondition> = {},
): Promise<void> {
  const { courier, lab: receiver } = team.phones;
  team.advanceMinutes(50);
  const position = buildPositionStamp(courier, LAB_FIX);
  const recipient = { labId: team.lab.id };
  await offerCooler(courier, { coolerId: seal.coolerId, recipient, pin: TEST_PIN, position });
  await team.syncPhones(courier, receiver);
  await receiveAtLab(receiver, seal, { position, condition: { ...GOOD_CONDITION, ...condition } });
  await team.syncPhones(receiver);
}
