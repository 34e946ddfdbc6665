import { getRecord } from '../../database/records';
import { AppError } from '../../domain/AppError';
import type { OfferTicket } from '../../domain/custody/qrCodes';
import type { Cooler } from '../../domain/records';
import { getSealedCooler } from '../coolers/heldCooler';
import { type CommandScope, runCommand } from '../runCommand';
import { verifyPin } from '../session/pinVerifier';
import type { Workspace } from '../Workspace';
import { buildOffer } from './buildOffer';
import type { Confirmation } from './recipientEvents';

type Recipient = { userId: string } | { labId: string };

interface OfferValues extends Confirmation {
  coolerId: string;
  recipient: Recipient;
}

/** Returns null for the cooler's lab. Any of a lab's users may accept an offer to one of them. */
async function resolveRecipientId(
  { transaction, account }: CommandScope,
  cooler: Cooler,
  recipient: Recipient,
): Promise<string | null> {
  if ('labId' in recipient) {
    if (recipient.labId === cooler.labId) return null;
  } else {
    const user = await getRecord(transaction, 'users', recipient.userId);
    if (user.id === account.id) throw new AppError('offer_to_self', 'userId is the custodian.');
    if (user.role !== 'lab') return user.id;
    if (user.labId === cooler.labId) return null;
  }
  throw new AppError('wrong_lab', `Cooler ${cooler.id} is sealed for lab ${cooler.labId}.`);
}

export async function offerCooler(
  workspace: Workspace,
  { coolerId, recipient, pin, position }: OfferValues,
): Promise<OfferTicket> {
  await verifyPin(workspace, pin);
  return runCommand(workspace, async (scope) => {
    const state = await getSealedCooler(scope, coolerId);
    const { cooler } = state;
    const toUserId = await resolveRecipientId(scope, cooler, recipient);
    const offer = buildOffer(scope, state, toUserId, position);
    await scope.saveAction({
      action: 'offerCooler',
      data: { offer },
      table: 'transferOffers',
      summary: cooler.name,
      rows: { transferOffers: [offer] },
    });
    return { offer, cooler, fromUserName: scope.account.displayName };
  });
}
