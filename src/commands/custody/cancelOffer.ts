import { findCoolerState } from '../../database/custodyCoolers';
import { getRecord } from '../../database/records';
import { AppError } from '../../domain/AppError';
import { checkOfferIsPending } from '../../domain/custody/checks';
import { runCommand } from '../runCommand';
import type { Workspace } from '../Workspace';

export function cancelOffer(workspace: Workspace, offerId: string): Promise<void> {
  return runCommand(workspace, async ({ transaction, account, now, saveAction }) => {
    const offer = await getRecord(transaction, 'transferOffers', offerId);
    const state = await findCoolerState(transaction, offer.coolerId);
    if (state === null || offer.fromUserId !== account.id) {
      throw new AppError('not_custodian', `Offer ${offerId} is another user's.`);
    }
    checkOfferIsPending(offer, state);
    await saveAction({
      action: 'cancelOffer',
      data: { id: offerId, cancelledAt: now },
      table: 'transferOffers',
      summary: state.cooler.name,
      rows: { transferOffers: [{ ...offer, cancelledAt: now }] },
    });
  });
}
