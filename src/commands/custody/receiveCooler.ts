import { findCoolerState } from '../../database/custodyCoolers';
import { AppError } from '../../domain/AppError';
import {
  buildProvisionalCooler,
  type CoolerState,
  deriveCoolerState,
  isOfferAccepted,
} from '../../domain/custody/coolerState';
import { getEventAuthor } from '../../domain/custody/events';
import type { OfferTicket } from '../../domain/custody/qrCodes';
import { buildEventRows } from '../coolers/heldCooler';
import { type CommandScope, runCommand } from '../runCommand';
import { verifyPin } from '../session/pinVerifier';
import type { Workspace } from '../Workspace';
import { saveAcceptance } from './acceptOffer';
import { createReceiptEvent, type ReceiptValues } from './recipientEvents';

interface IntakeValues extends ReceiptValues {
  coolerId: string;
  /** An offer that was scanned from the custodian's screen. */
  ticket?: OfferTicket | null;
}

/** A cooler that has never synced to this phone is received from its seal alone. */
async function loadState(
  { transaction, account, now }: CommandScope,
  { coolerId, seal, ticket }: IntakeValues,
): Promise<CoolerState> {
  const state = await findCoolerState(transaction, coolerId);
  if (state) return state;
  if (ticket?.cooler.id === coolerId) return deriveCoolerState(ticket.cooler, [], []);
  if (!seal || !account.labId) throw new AppError('not_found', `Cooler ${coolerId} is unknown.`);
  const { sealCode } = seal;
  const values = { id: coolerId, name: sealCode, labId: account.labId, sealCode, createdAt: now };
  return deriveCoolerState(buildProvisionalCooler(values), [], []);
}

function findAcceptableTicket(
  { cooler, events, latestEvent, pendingOffer, receipt }: CoolerState,
  { ticket, seal }: IntakeValues,
): OfferTicket | null {
  if (receipt) return null;
  if (ticket) return isOfferAccepted(ticket.offer, events) ? null : ticket;
  if (!latestEvent || !pendingOffer?.toLabId || pendingOffer.sealCode !== seal?.sealCode)
    return null;
  return { offer: pendingOffer, cooler, fromUserName: getEventAuthor(latestEvent).displayName };
}

/** The acceptance is an outbox item of its own, so the receipt never waits for the offer to sync. */
export async function receiveCooler(workspace: Workspace, values: IntakeValues): Promise<void> {
  const { seal } = values;
  await verifyPin(workspace, values.pin);
  await runCommand(workspace, async (scope) => {
    const ticket = findAcceptableTicket(await loadState(scope, values), values);
    if (ticket && seal) await saveAcceptance(scope, { ...values, ticket, seal });
    const state = await loadState(scope, values);
    const event = await createReceiptEvent(scope, state, values, values.ticket?.offer);
    await scope.saveAction({
      action: 'receiveCooler',
      data: { event },
      table: 'custodyEvents',
      summary: state.cooler.name,
      rows: buildEventRows(state, event),
    });
  });
}
