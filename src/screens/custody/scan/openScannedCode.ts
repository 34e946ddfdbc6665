import type { Workspace } from '../../../commands/Workspace';
import type { AppNavigation } from '../../../components/navigation/types';
import { findCoolerOverview } from '../../../database/coolerLists';
import { listRecordsByKey } from '../../../database/records';
import { AppError } from '../../../domain/AppError';
import { findOfferTicket } from '../../../domain/coolers/overview';
import { checkOffer, checkSeal } from '../../../domain/custody/checks';
import { findSeal } from '../../../domain/custody/coolerState';
import { type OfferTicket, parseQrCode, type ScannedSeal } from '../../../domain/custody/qrCodes';

/** A slow connection must not stall a scan that the phone can answer by itself. */
const SYNC_TIMEOUT_MS = 3000;

type ScanContext = Workspace & Pick<AppNavigation, 'navigate'>;

/** Reads again after a sync when the first result does not satisfy `isSufficient`. */
async function readWithSync<Result>(
  { services, sync }: Workspace,
  readResult: () => Promise<Result>,
  isSufficient: (result: Result) => boolean,
): Promise<Result> {
  const result = await readResult();
  if (isSufficient(result) || !sync.getStatus().isOnline) return result;
  await new Promise<void>((resolve) => {
    const cancelTimer = services.clock.startTimer(resolve, SYNC_TIMEOUT_MS);
    void sync.syncNow().then(cancelTimer).then(resolve);
  });
  return readResult();
}

async function openSeal(context: ScanContext, seal: ScannedSeal): Promise<void> {
  const { database, navigate } = context;
  const { account } = context.getSession();
  const { coolerId, sealCode } = seal;
  const overview = await readWithSync(
    context,
    () => findCoolerOverview(database, coolerId),
    (held) => held?.cooler.sealCode === sealCode,
  );
  if (account.role === 'lab' && !overview?.receipt) {
    const events = overview?.events ?? [];
    checkSeal(seal, { coolerId, sealCode: null }, events);
    const labId = findSeal(events, sealCode)?.details.labId;
    if (labId && labId !== account.labId)
      throw new AppError('wrong_lab', `${sealCode} is for lab ${labId}.`);
    return navigate(labId ? 'Cooler' : 'ReceiveCooler', { coolerId, seal });
  }
  if (overview === null) {
    throw new AppError('cooler_unknown', `No cooler has the seal ${sealCode}.`, { sealCode });
  }
  const ticket = findOfferTicket(overview);
  if (ticket?.offer.toUserId !== account.id) return navigate('Custody', { coolerId, seal });
  checkSeal(seal, ticket.offer, overview.events);
  navigate('AcceptCooler', { ticket, seal });
}

async function openOffer(context: ScanContext, ticket: OfferTicket): Promise<void> {
  const { coolerId, toLabId } = ticket.offer;
  checkOffer(
    ticket.offer,
    context.getSession().account,
    await findCoolerOverview(context.database, coolerId),
  );
  if (toLabId) context.navigate('ReceiveCooler', { coolerId, ticket });
  else context.navigate('AcceptCooler', { ticket });
}

async function openBottle(context: ScanContext, code: string): Promise<void> {
  const [sample] = await readWithSync(
    context,
    () => listRecordsByKey(context.database, 'samples', 'code', [code]),
    (samples) => samples.length > 0,
  );
  if (!sample) throw new AppError('bottle_unknown', `No sample has the code ${code}.`, { code });
  context.navigate('Custody', { sampleId: sample.id });
}

/** Opens the screen for scanned or typed `text`, or throws the reason why there is none. */
export async function openScannedCode(context: ScanContext, text: string): Promise<void> {
  const qrCode = parseQrCode(text);
  if (qrCode?.kind === 'seal') return openSeal(context, qrCode.seal);
  if (qrCode?.kind === 'offer') return openOffer(context, qrCode.ticket);
  if (qrCode?.kind === 'bottle') return openBottle(context, qrCode.code);
  // A typed seal code finds its cooler, but does not count as a scan of the seal.
  const [cooler] = await listRecordsByKey(context.database, 'coolers', 'sealCode', [text]);
  if (!cooler)
    throw new AppError('code_unrecognized', 'text matches no known code format or seal.');
  context.navigate('Cooler', { coolerId: cooler.id });
}
