import { findCode, listMessages } from '../../dev/logins/inboxClient';
import { createCustodyTeam, createSealedCooler } from './custody';
import { type Phone, syncPhones } from './phone';
import { getSharedServer } from './testServer';

interface FormDriver {
  pressControl(name: string | RegExp): Promise<void>;
  fillField(label: string, text: string): Promise<void>;
}

/** The technician holds one sealed cooler, and every phone has synced. */
export async function createTeamWithSeal(planOptions?: Parameters<typeof createCustodyTeam>[0]) {
  const team = await createCustodyTeam(planOptions);
  const seal = await createSealedCooler(team.tech, team.samples);
  await syncPhones(team.tech, team.courier, team.receiver);
  return { ...team, seal };
}

export async function showCooler(app: FormDriver, name = /^Cooler 1/) {
  await app.pressControl('Coolers');
  await app.pressControl(name);
}

/** Starts on a cooler's screen. */
export async function chooseRecipient(app: FormDriver, recipientName: string) {
  await app.pressControl('Hand over');
  await app.pressControl(recipientName);
}

export async function submitGoodCondition(app: FormDriver) {
  await app.pressControl('Seal intact');
  await app.fillField('Temperature on receipt', '3,8');
  await app.pressControl('Ice present');
  await app.pressControl('All bottles OK');
  await app.pressControl('Continue');
}

export async function getEmailedCode(recipient: Phone) {
  const messages = await listMessages(
    getSharedServer().inboxUrl,
    recipient.getSession().account.email,
  );
  return findCode(messages[0]!)!;
}
