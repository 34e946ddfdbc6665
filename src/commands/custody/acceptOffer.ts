import { findCoolerState } from '../../database/custodyCoolers';
import { findRecord } from '../../database/records';
import { checkOffer, checkSeal } from '../../domain/custody/checks';
import type { OfferTicket, ScannedSeal } from '../../domain/custody/qrCodes';
import type { Cooler } from '../../domain/records';
import { buildEventRows } from '../coolers/heldCooler';
import { type CommandScope, runCommand } from '../runCommand';
import { verifyPin } from '../session/pinVerifier';
import type { Workspace } from '../Workspace';
import { type Confirmation, createTransferEvent } from './recipientEvents';

interface AcceptanceValues extends Confirmation {
  ticket: OfferTicket;
  seal: ScannedSeal;
}

/** A row that was pulled before the offered seal existed has outdated contents and destination. */
function mergeCooler(held: Cooler | undefined, offered: Cooler): Cooler {
  if (!held) return offered;
  const { projectId, name, createdBy, createdAt } = held;
  return held.sealCode === offered.sealCode
    ? held
    : { ...offered, projectId, name, createdBy, createdAt };
}

export async function saveAcceptance(
  scope: CommandScope,
  { ticket, seal, position }: AcceptanceValues,
): Promise<void> {
  const { offer } = ticket;
  const state = await findCoolerState(scope.transaction, offer.coolerId);
  const events = state?.events ?? [];
  checkOffer(offer, scope.account, state);
  checkSeal(seal, offer, events);
  const relinquisher = await findRecord(scope.transaction, 'users', offer.fromUserId);
  const fromUserName = relinquisher?.displayName || ticket.fromUserName;
  const event = await createTransferEvent(scope, offer, fromUserName, position);
  const cooler = mergeCooler(state?.cooler, ticket.cooler);
  await scope.saveAction({
    action: 'acceptOffer',
    data: { event },
    table: 'custodyEvents',
    summary: cooler.name,
    rows: { ...buildEventRows({ cooler, events }, event), transferOffers: [offer] },
  });
}

/** Completes the three parts of a hand-over with the recipient's seal scan and PIN. */
export async function acceptOffer(workspace: Workspace, values: AcceptanceValues): Promise<void> {
  await verifyPin(workspace, values.pin);
  await runCommand(workspace, (scope) => saveAcceptance(scope, values));
}
