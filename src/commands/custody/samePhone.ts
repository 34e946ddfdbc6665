import { findCoolerState } from '../../database/custodyCoolers';
import { getRecord } from '../../database/records';
import { AppError, getErrorCode } from '../../domain/AppError';
import { checkSeal } from '../../domain/custody/checks';
import { type CoolerState, isOfferAccepted } from '../../domain/custody/coolerState';
import type { ScannedSeal } from '../../domain/custody/qrCodes';
import type { Schemas, TransferOffer, User } from '../../domain/records';
import { type ApiClient, createApiClient, unwrapReply } from '../../services/api/apiClient';
import type { Workspace } from '../Workspace';
import type { EventScope } from './createCustodyEvent';
import {
  type Confirmation,
  createReceiptEvent,
  createTransferEvent,
  type ReceiptValues,
} from './recipientEvents';

/** Lets the recipient act on the holder's phone for ten minutes. It is never stored. */
export type RecipientSession = Schemas['HandoverSession'] & { offer: TransferOffer };

interface SessionValues {
  session: RecipientSession;
}

/** Syncs first, because the server needs the offer and the chain that it extends. */
export async function sendRecipientCode(
  { api, sync }: Workspace,
  body: Schemas['SendHandoverCodeRequest'],
): Promise<void> {
  await sync.syncNow();
  await unwrapReply(api.POST('/handover/code', { body }));
}

export async function verifyRecipientCode(
  { api, database }: Workspace,
  body: Schemas['VerifyHandoverCodeRequest'],
): Promise<RecipientSession> {
  const offer = await getRecord(database, 'transferOffers', body.offerId);
  return { ...(await unwrapReply(api.POST('/handover/verify', { body }))), offer };
}

async function getCoolerState({ database }: Workspace, coolerId: string): Promise<CoolerState> {
  const state = await findCoolerState(database, coolerId);
  if (state === null) throw new AppError('not_found', `Cooler ${coolerId} does not exist.`);
  return state;
}

/** Runs `sendEvent` under the recipient's token, then pulls the event that it stored. */
async function actAsRecipient(
  { services, sync }: Workspace,
  { token, recipient }: RecipientSession,
  sendEvent: (api: ApiClient, scope: EventScope & { account: User }) => Promise<unknown>,
): Promise<void> {
  const { server, crypto, clock } = services;
  const api = createApiClient(server, () => token);
  try {
    await sendEvent(api, { account: recipient, crypto, now: clock.getTime().toISOString() });
  } catch (error) {
    if (getErrorCode(error) !== 'unauthenticated') throw error;
    throw new AppError('handover_expired', 'The hand-over token was refused.');
  }
  await sync.syncNow();
}

export async function acceptOnSamePhone(
  workspace: Workspace,
  { session, seal, pin, position }: SessionValues & Confirmation & { seal: ScannedSeal },
): Promise<void> {
  const { offer } = session;
  const { displayName } = workspace.getSession().account;
  checkSeal(seal, offer, (await getCoolerState(workspace, offer.coolerId)).events);
  await actAsRecipient(workspace, session, async (api, scope) => {
    const event = await createTransferEvent(scope, offer, displayName, position);
    await unwrapReply(api.POST('/handover/accept', { body: { event, pin } }));
  });
}

/** With a scanned seal, it first accepts the offer unless that has been done. */
export async function receiveOnSamePhone(
  workspace: Workspace,
  values: SessionValues & ReceiptValues,
): Promise<void> {
  const { session, seal, pin } = values;
  const { offer } = session;
  if (seal && !isOfferAccepted(offer, (await getCoolerState(workspace, offer.coolerId)).events)) {
    await acceptOnSamePhone(workspace, { ...values, seal });
  }
  const state = await getCoolerState(workspace, offer.coolerId);
  await actAsRecipient(workspace, session, async (api, scope) => {
    const event = await createReceiptEvent(scope, state, values, offer);
    await unwrapReply(api.POST('/handover/receive', { body: { event, pin } }));
  });
}
