import { getErrorCode } from '../../domain/AppError';
import type { Schemas, Session } from '../../domain/records';
import { unwrapReply } from '../../services/api/apiClient';
import type { DeviceServices } from '../../services/DeviceServices';
import { createAccountApi } from './accountApi';
import { savePinVerifier } from './pinVerifier';

/** Has the server set the first PIN or check the existing one, then stores its verifier. */
export async function confirmPin(
  services: DeviceServices,
  session: Session,
  pin: string,
): Promise<void> {
  await unwrapReply(createAccountApi(services, session).POST('/me/pin', { body: { pin } }));
  await savePinVerifier(services, session.account.id, pin);
}

export async function changePin(
  services: DeviceServices,
  session: Session,
  body: Schemas['ChangePinRequest'],
): Promise<void> {
  try {
    await unwrapReply(createAccountApi(services, session).PUT('/me/pin', { body }));
  } catch (error) {
    // After a lost reply the server already holds `newPin`, and refuses `currentPin`.
    if (getErrorCode(error) === 'pin_incorrect') return confirmPin(services, session, body.newPin);
    throw error;
  }
  await savePinVerifier(services, session.account.id, body.newPin);
}

export async function resetPin(
  services: DeviceServices,
  session: Session,
  body: Schemas['ResetPinRequest'],
): Promise<void> {
  await unwrapReply(createAccountApi(services, session).POST('/me/pin/reset', { body }));
  await savePinVerifier(services, session.account.id, body.newPin);
}
