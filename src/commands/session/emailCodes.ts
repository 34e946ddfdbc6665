import { MAX_NAME_LENGTH } from '../../constants/limits';
import type { Session } from '../../domain/records';
import { cleanText } from '../../domain/text';
import { unwrapReply } from '../../services/api/apiClient';
import type { DeviceServices } from '../../services/DeviceServices';
import { createAccountApi } from './accountApi';
import { getInstallationId } from './storedSession';

export async function sendCode(services: DeviceServices, email: string): Promise<void> {
  await unwrapReply(createAccountApi(services).POST('/auth/code', { body: { email } }));
}

export async function verifyCode(
  services: DeviceServices,
  email: string,
  code: string,
): Promise<Session> {
  const body = {
    email,
    code,
    installationId: await getInstallationId(services),
    deviceName: cleanText(services.system.deviceName.slice(0, MAX_NAME_LENGTH)),
  };
  return unwrapReply(createAccountApi(services).POST('/auth/verify', { body }));
}
