import type { PreviewDriver } from '../../support/previewDriver';
import {
  acceptCooler,
  exportCustodyPdf,
  inspectCooler,
  offerCooler,
  receiveCooler,
} from './custodySteps';
import { createDevice, type StepCallback, type Well } from './device';
import { collectWells, openAssignment, packCooler, sealCooler } from './fieldSteps';
import {
  acceptInvitation,
  addLab,
  checkMonitor,
  createOrganization,
  createProject,
  inviteTeam,
  LAB_NAME,
  publishEvent,
} from './officeSteps';

/** Takes one cooler from an empty organization to the lab's receipt, through the screens alone. */
export async function runJourney(
  openApp: () => Promise<PreviewDriver>,
  wells: Well[],
  onStep?: StepCallback,
) {
  const openDevice = async (name: string) => createDevice(await openApp(), name, onStep);
  const [owner, tech, courier, receiver] = await Promise.all([
    openDevice('Maya Chen'),
    openDevice('Ana Reyes'),
    openDevice('Sam Ito'),
    openDevice('Jo Okafor'),
  ]);

  await createOrganization(owner);
  await addLab(owner, receiver.email);
  await inviteTeam(owner, { Technician: tech, Courier: courier, 'Lab receiver': receiver });
  await Promise.all([tech, courier, receiver].map(acceptInvitation));
  await createProject(owner, wells);
  await publishEvent(owner, wells);

  await openAssignment(tech, wells);
  await tech.setOnline(false);
  const bottleCodes = await collectWells(tech, wells);
  await packCooler(tech, bottleCodes);
  const sealText = await sealCooler(tech);
  await tech.waitForText(/^Offline.*\d+ unsynced items/);
  await tech.setOnline(true);
  await checkMonitor(owner, wells);

  await acceptCooler(courier, await offerCooler(tech, courier.displayName), sealText);
  await inspectCooler(receiver, sealText, bottleCodes);
  await receiveCooler(receiver, await offerCooler(courier, LAB_NAME), sealText);
  return { bottleCodes, pdf: await exportCustodyPdf(receiver) };
}
