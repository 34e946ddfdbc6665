import { readLatestCode } from '../../dev/logins/inboxClient';
import { createCustodyTeam, createSealedCooler } from './custody';
import type { Driver } from './Driver';
import { type Phone, syncPhones } from './phone';
import type { PlanOptions } from './plan';
import { getSharedServer } from './testServer';

/** The technician holds one sealed cooler, and every phone has synced. */
export async function createTeamWithSeal(planOptions?: PlanOptions) {
  const team = await createCustodyTeam(planOptions);
  const seal = await createSealedCooler(team.tech, team.samples);
  await syncPhones(team.tech, team.courier, team.receiver);
  return { ...team, seal };
}

export async function showCooler(app: Driver, name = /^Cooler 1/) {
  await app.pressControl('Coolers');
  await app.pressControl(name);
}

/** Starts on a cooler's screen. */
export async function chooseRecipient(app: Driver, recipientName: string) {
  await app.pressControl('Hand over');
  await app.pressControl(recipientName);
}

export async function submitGoodCondition(app: Driver) {
  await app.pressControl('Seal intact');
  await app.fillField('Temperature on receipt', '3,8');
  await app.pressControl('Ice present');
  await app.pressControl('All bottles OK');
  await app.pressControl('Continue');
}

export function getEmailedCode(recipient: Phone) {
  return readLatestCode(getSharedServer().inboxUrl, recipient.getSession().account.email);
}
