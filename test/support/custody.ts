import { TEST_PIN } from '../../dev/logins/signIn';
import { createCooler } from '../../src/commands/coolers/createCooler';
import { packBottles } from '../../src/commands/coolers/packBottles';
import { sealCooler } from '../../src/commands/coolers/sealCooler';
import { acceptOffer } from '../../src/commands/custody/acceptOffer';
import { offerCooler } from '../../src/commands/custody/offerCooler';
import { receiveCooler } from '../../src/commands/custody/receiveCooler';
import type { ReceiptCondition } from '../../src/commands/custody/recipientEvents';
import { shipCooler } from '../../src/commands/custody/shipCooler';
import { loadCoolerReport } from '../../src/database/custodyReports';
import { getRecord, listRecords } from '../../src/database/records';
import {
  formatOfferQr,
  formatSealQr,
  type OfferTicket,
  parseQrCode,
  type ScannedSeal,
} from '../../src/domain/custody/qrCodes';
import type { Sample } from '../../src/domain/records';
import { collectLocation } from './collection';
import { createOrganization } from './organization';
import { buildPositionStamp, type Phone, syncPhones } from './phone';
import { createPlan, type PlanOptions } from './plan';

export const GOOD_CONDITION: ReceiptCondition = {
  isSealIntact: true,
  temperatureC: 3.8,
  isIcePresent: true,
  rejectedSamples: [],
  note: '',
};

export function buildConfirmation(phone: Phone) {
  return { pin: TEST_PIN, position: buildPositionStamp(phone) };
}

/** Creates an open cooler that holds `samples`. It does not sync. */
export async function createPackedCooler(phone: Phone, samples: Sample[], name = 'Cooler 1') {
  const { projectId } = await getRecord(phone.database, 'samplingEvents', samples[0]!.eventId);
  const cooler = await createCooler(phone, { projectId, name });
  const codes = samples.map((sample) => sample.code);
  await packBottles(phone, { coolerId: cooler.id, codes, position: buildPositionStamp(phone) });
  return cooler;
}

/** Returns the seal as a scanner reads it, with the text of its QR code. */
export async function applySeal(phone: Phone, coolerId: string) {
  const position = buildPositionStamp(phone);
  const qrText = formatSealQr(await sealCooler(phone, { coolerId, packTempC: 3.5, position }));
  return { ...(parseQrCode(qrText) as { seal: ScannedSeal }).seal, qrText };
}

export async function createSealedCooler(phone: Phone, samples: Sample[], name?: string) {
  return applySeal(phone, (await createPackedCooler(phone, samples, name)).id);
}

/** Returns the offer as the recipient reads it from the holder's screen. */
export async function createOffer(holder: Phone, recipient: Phone, { coolerId }: ScannedSeal) {
  const { id: userId, labId } = recipient.getSession().account;
  const values = { coolerId, recipient: labId ? { labId } : { userId } };
  const qrText = formatOfferQr(
    await offerCooler(holder, { ...values, ...buildConfirmation(holder) }),
  );
  return { ...(parseQrCode(qrText) as { ticket: OfferTicket }).ticket, qrText };
}

export async function transferCooler(holder: Phone, recipient: Phone, seal: ScannedSeal) {
  const ticket = await createOffer(holder, recipient, seal);
  await acceptOffer(recipient, { ticket, seal, ...buildConfirmation(recipient) });
}

export function shipByParcel(holder: Phone, seal: ScannedSeal) {
  const shipment = { carrier: 'FedEx', trackingNumber: '7712 3456 7890' };
  return shipCooler(holder, {
    coolerId: seal.coolerId,
    seal,
    ...shipment,
    ...buildConfirmation(holder),
  });
}

export function receiveAtLab(
  receiver: Phone,
  seal: ScannedSeal,
  overrides: Partial<Parameters<typeof receiveCooler>[1]> = {},
) {
  const values = { coolerId: seal.coolerId, seal, condition: GOOD_CONDITION };
  return receiveCooler(receiver, { ...values, ...buildConfirmation(receiver), ...overrides });
}

export async function getCoolerReport({ database, services }: Phone, coolerId: string) {
  return (await loadCoolerReport(database, coolerId, services.crypto.hashText))!;
}

export async function listOpenReviewKinds({ database }: Phone) {
  const items = await listRecords(database, 'reviewItems', 'WHERE resolvedAt IS NULL');
  return items.map((item) => item.kind).sort();
}

/** Signs in one user of each custody role. The technician has collected MW-1 and not synced it. */
export async function createCustodyTeam(planOptions: PlanOptions = {}) {
  const organization = await createOrganization();
  const [tech, courier, receiver] = await Promise.all([
    organization.addMember('tech'),
    organization.addMember('courier'),
    organization.addMember('lab'),
  ]);
  const plan = await createPlan(organization.owner, [tech], planOptions);
  await syncPhones(courier, receiver);
  const samples = await collectLocation(tech, plan.event.id, plan.location.id);
  return { ...organization, ...plan, tech, courier, receiver, samples };
}
