/** Saves a server dump and a phone database with 20 unsent items, in this version's format. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { version } from '../package.json';
import { updateVisit } from '../src/commands/fieldwork/updateVisit';
import { voidSamples } from '../src/commands/fieldwork/voidSamples';
import { logPrints } from '../src/commands/printing/logPrints';
import { loadBottleLabels } from '../src/database/labelsForBottles';
import { collectLocation } from '../test/support/collection';
import {
  createCustodyTeam,
  createOffer,
  createSealedCooler,
  receiveAtLab,
  shipByParcel,
  transferCooler,
} from '../test/support/custody';
import { buildPositionStamp, closePhones, syncPhones } from '../test/support/phone';
import { takePhoto } from '../test/support/photos';
import { runPostgresTool } from '../test/support/postgres';
import { logPurgeRows } from '../test/support/readings';
import { shareServer, startTestServer } from '../test/support/testServer';

type Team = Awaited<ReturnType<typeof createCustodyTeam>>;

const OUTPUT_DIRECTORY = path.join(__dirname, '../test/fixtures/releases', version);

async function syncReceivedCooler({ tech, courier, receiver, samples }: Team) {
  const seal = await createSealedCooler(tech, samples);
  await transferCooler(tech, courier, seal);
  await receiveAtLab(receiver, seal, { ticket: await createOffer(courier, receiver, seal) });
  await syncPhones(tech, courier, receiver);
}

/** Some of the items extend chains that the server dump holds. */
async function queueItems({ tech, event, locations }: Team) {
  const syncedSamples = await collectLocation(tech, event.id, locations[1]!.id);
  await syncPhones(tech);
  await shipByParcel(tech, await createSealedCooler(tech, syncedSamples, 'Cooler 2'));
  const visit = { eventId: event.id, locationId: locations[2]!.id };
  await logPurgeRows(tech, visit);
  const samples = await collectLocation(tech, event.id, visit.locationId);
  const sampleIds = samples.map((sample) => sample.id);
  await logPrints(tech, (await loadBottleLabels(tech.database, sampleIds))!.labels, 'printer');
  await voidSamples(tech, sampleIds.slice(0, 1), 'Broken vial', buildPositionStamp(tech));
  await takePhoto(tech, event.id, visit.locationId, 'Well cap');
  await updateVisit(tech, visit, { observations: 'Clear, no odor' });
  await updateVisit(tech, visit, { outcome: 'done' });
  await createSealedCooler(tech, samples.slice(1), 'Cooler 3');
}

async function writeFixture({ tech }: Team, databaseUrl: string) {
  const { databases, secureStore } = tech.services;
  const { email, displayName } = tech.getSession().account;
  const installationId = await secureStore.getItem('installationId');
  const dump = await runPostgresTool('pg_dump', databaseUrl, '--no-owner', '--no-privileges');
  const contentByFileName = {
    // Older releases of psql do not know \restrict.
    'server.sql': dump.replace(/^\\(un)?restrict .*\n/gm, ''),
    'phone.db': [...databases.files.values()][0]!.export(),
    'login.json': `${JSON.stringify({ email, displayName, installationId }, null, 2)}\n`,
  };
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const [fileName, content] of Object.entries(contentByFileName)) {
    await writeFile(path.join(OUTPUT_DIRECTORY, fileName), content);
  }
}

async function saveReleaseFixture() {
  const server = await startTestServer();
  try {
    shareServer(server.addresses);
    const team = await createCustodyTeam();
    await syncReceivedCooler(team);
    await queueItems(team);
    await writeFixture(team, server.addresses.databaseUrl);
  } finally {
    await closePhones();
    await server.stop();
  }
}

void saveReleaseFixture();
