import { checkSeal } from '../../domain/custody/checks';
import type { ScannedSeal } from '../../domain/custody/qrCodes';
import { cleanText } from '../../domain/text';
import { buildEventRows, getSealedCooler } from '../coolers/heldCooler';
import { runCommand } from '../runCommand';
import { verifyPin } from '../session/pinVerifier';
import type { Workspace } from '../Workspace';
import { buildOffer } from './buildOffer';
import { createCoolerEvent } from './createCustodyEvent';
import type { Confirmation } from './recipientEvents';

interface ShipmentValues extends Confirmation {
  coolerId: string;
  carrier: string;
  /** Empty for a driver who has none. */
  trackingNumber: string;
  seal: ScannedSeal;
}

/** Writes `shipped`, and the offer that the lab accepts on arrival. */
export async function shipCooler(workspace: Workspace, values: ShipmentValues): Promise<void> {
  const { coolerId, position } = values;
  await verifyPin(workspace, values.pin);
  await runCommand(workspace, async (scope) => {
    const state = await getSealedCooler(scope, coolerId);
    checkSeal(values.seal, { coolerId, sealCode: state.sealCode }, state.events);
    const draftOffer = buildOffer(scope, state, null, position);
    const event = await createCoolerEvent(scope, state, {
      type: 'shipped',
      position,
      details: {
        offerId: draftOffer.id,
        carrier: cleanText(values.carrier),
        trackingNumber: cleanText(values.trackingNumber),
      },
    });
    const offer = { ...draftOffer, lastEventId: event.id, lastEventHash: event.hash };
    await scope.saveAction({
      action: 'shipCooler',
      data: { event, offer },
      table: 'custodyEvents',
      summary: state.cooler.name,
      rows: { ...buildEventRows(state, event), transferOffers: [offer] },
    });
  });
}
