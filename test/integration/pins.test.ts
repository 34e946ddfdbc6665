import { TEST_PIN } from '../../dev/logins/signIn';
import { changePin, confirmPin } from '../../src/commands/session/pins';
import { verifyPin } from '../../src/commands/session/pinVerifier';
import { getErrorCode } from '../../src/domain/AppError';
import { dropNextReply } from '../support/dropNextReply';
import { createOrganization } from '../support/organization';
import type { Phone } from '../support/phone';

async function verifyPinsOffline(phone: Phone, ...pins: string[]) {
  phone.services.network.setOnline(false);
  const results = [];
  for (const pin of pins)
    results.push(await verifyPin(phone, pin).then(() => 'accepted', getErrorCode));
  return results;
}

test('five wrong PINs lock the phone for five minutes', async () => {
  const { owner } = await createOrganization();
  await verifyPinsOffline(owner, ...Array(5).fill('0000'));
  owner.services.clock.advanceTime(4 * 60_000);
  expect(await verifyPinsOffline(owner, TEST_PIN)).toEqual(['pin_locked']);
  owner.services.clock.advanceTime(60_000);
  expect(await verifyPinsOffline(owner, TEST_PIN)).toEqual(['accepted']);
});

test('a PIN that the server refuses does not replace the verifier', async () => {
  const { owner } = await createOrganization();
  await expect(confirmPin(owner.services, owner.getSession(), '2468')).rejects.toThrow();
  expect(await verifyPinsOffline(owner, '2468', TEST_PIN)).toEqual(['pin_incorrect', 'accepted']);
});

test('a PIN change can be repeated after a lost reply', async () => {
  const { owner } = await createOrganization();
  const pins = { currentPin: TEST_PIN, newPin: '2468' };
  dropNextReply(owner.services);
  await expect(changePin(owner.services, owner.getSession(), pins)).rejects.toThrow();
  await changePin(owner.services, owner.getSession(), pins);
  expect(await verifyPinsOffline(owner, TEST_PIN, '2468')).toEqual(['pin_incorrect', 'accepted']);
});
