import { readLatestCode } from '../../dev/logins/inboxClient';
import type { Driver } from './Driver';
import { getSharedServer } from './testServer';

const CODE_LABEL = '6-digit code';

export async function enterEmailedCode(app: Driver, email: string) {
  // Filling waits for the field, which appears once the email has been sent.
  await app.fillField(CODE_LABEL, '');
  await app.fillField(CODE_LABEL, await readLatestCode(getSharedServer().inboxUrl, email));
}

export async function requestCode(app: Driver, email: string) {
  await app.fillField('Email', email);
  await app.pressControl('Send code');
}

export async function verifyEmail(app: Driver, email: string) {
  await requestCode(app, email);
  await enterEmailedCode(app, email);
}

export async function chooseNewPin(app: Driver, pin?: string) {
  await app.enterPin(pin);
  await app.enterPin(pin);
}

export async function enterNameAndPin(app: Driver, displayName: string) {
  await app.fillField('Full name', displayName);
  await app.pressControl('Continue');
  await chooseNewPin(app);
}

export async function submitNewOrganization(app: Driver, name: string) {
  await app.pressControl('Create an organization');
  await app.fillField('Organization name', name);
  await app.pressControl('Create organization');
}
