import { rm } from 'node:fs/promises';
import path from 'node:path';

import { createProject } from '../../src/commands/projects/createProject';
import { getRecord, listRecords } from '../../src/database/records';
import { unwrapReply } from '../../src/services/api/apiClient';
import { downloadImage } from '../../src/sync/photoTransfers';
import { collectLocation } from '../support/collection';
import {
  createCustodyTeam,
  createSealedCooler,
  listOpenReviewKinds,
  receiveAtLab,
  shipByParcel,
  transferCooler,
} from '../support/custody';
import { listChainFailures, readAllRecords } from '../support/invariants';
import { createOrganization } from '../support/organization';
import { type Phone, signInPhone, syncPhones } from '../support/phone';
import { takePhoto } from '../support/photos';
import { createPlan, planEvent, PROJECT_VALUES } from '../support/plan';
import { runPostgresTool } from '../support/postgres';
import { getSharedServer } from '../support/testServer';
import { createDatabase, dropDatabase } from '../../dev/server/database';
import { type Deployment, startDeployment } from './deployment';

let deployment: Deployment;

beforeAll(async () => {
  deployment = await startDeployment(1);
});
afterAll(() => deployment.stop());

/** Returns the function that restores the backup, by the steps of docs/deployment.md. */
async function takeBackup() {
  const { DATABASE_URL: databaseUrl, MEDIA_ROOT: mediaDirectory } = deployment.environment;
  const dumpPath = path.join(deployment.directory, 'backup.dump');
  await runPostgresTool('pg_dump', databaseUrl, '--format', 'custom', '--file', dumpPath);
  return async () => {
    await deployment.killServers();
    await rm(path.join(mediaDirectory, 'photos'), { recursive: true, force: true });
    await dropDatabase(databaseUrl);
    await createDatabase(databaseUrl);
    await runPostgresTool('pg_restore', databaseUrl, '--single-transaction', dumpPath);
    await deployment.runCommand('finish_restore');
    await deployment.startServers();
  };
}

async function listRecordKeys(phone: Phone) {
  return Object.keys(await readAllRecords(phone)).sort();
}

test('the phones put back the records and photos that a backup lacks', async () => {
  const { owner, tech, courier, receiver, samples, event } = await createCustodyTeam();
  await syncPhones(tech);
  const restoreBackup = await takeBackup();
  const laterPlan = await createPlan(owner, [tech], { wellCount: 1 });
  await collectLocation(tech, laterPlan.event.id, laterPlan.location.id);
  const photo = await takePhoto(tech, event.id, null);
  const seal = await createSealedCooler(tech, samples);
  await transferCooler(tech, courier, seal);
  await shipByParcel(courier, seal);
  await syncPhones(tech, courier, receiver);
  await receiveAtLab(receiver, seal);
  await tech.sync.uploadPhotos();
  await syncPhones(receiver, owner);
  const expectedKeys = await listRecordKeys(owner);

  await restoreBackup();
  await syncPhones(courier, tech, receiver, owner);
  await tech.sync.uploadPhotos();

  const freshPhone = await signInPhone(owner.getSession().account);
  await syncPhones(freshPhone);
  expect(await listRecordKeys(freshPhone)).toEqual(expectedKeys);
  expect(await listChainFailures(freshPhone)).toEqual([]);
  const image = await downloadImage(freshPhone.api, photo.id, 'full');
  expect(await owner.services.crypto.hashBytes(image)).toBe(photo.sha256);
});

test('no code is used twice when one backup is restored twice', async () => {
  const { owner, addMember } = await createOrganization();
  const technicians = [await addMember('tech'), await addMember('tech'), await addMember('tech')];
  const earlierSite = await createPlan(owner, [], { wellCount: 1 });
  const restoreBackup = await takeBackup();
  const laterSite = await createPlan(owner, [], { wellCount: 1 });
  const codes: string[] = [];
  // Each technician collects offline, so the server does not know which numbers are used.
  for (const [index, tech] of technicians.entries()) {
    if (index > 0) await restoreBackup();
    const plans = [
      await planEvent(owner, [tech], earlierSite),
      await planEvent(owner, [tech], laterSite),
    ];
    for (const { event } of plans) {
      const samples = await collectLocation(tech, event.id, event.locationIds[0]!);
      codes.push(...samples.map((sample) => sample.code));
    }
  }
  await syncPhones(...technicians, owner);
  expect(new Set(codes).size).toBe(codes.length);
  expect(await listRecords(owner.database, 'samples')).toHaveLength(codes.length);
});

test('a project and a user that the backup lacks keep their code and their work', async () => {
  const { owner, addMember } = await createOrganization();
  const manager = await addMember('pm');
  const restoreBackup = await takeBackup();
  const tech = await addMember('tech');
  const { project, event, location } = await createPlan(owner, [tech], { wellCount: 1 });
  const samples = await collectLocation(tech, event.id, location.id);
  await syncPhones(tech);

  await restoreBackup();
  await createProject(manager, PROJECT_VALUES);
  await syncPhones(manager, owner);
  const { account } = tech.getSession();
  const body = { email: account.email, role: account.role, labId: null };
  const params = { path: { org_id: account.orgId! } };
  await unwrapReply(owner.api.POST('/orgs/{org_id}/invites', { params, body }));
  await syncPhones(await signInPhone(account, getSharedServer(), tech.services), manager);

  expect(await getRecord(manager.database, 'projects', project.id)).toEqual(project);
  expect(await listRecords(manager.database, 'samples')).toHaveLength(samples.length);
  expect(await listOpenReviewKinds(manager)).toEqual([]);
});
