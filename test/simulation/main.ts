import { createTeams } from '../../dev/logins/simulationTeams';
import type { Session } from '../../src/domain/records';
import { closePhones } from '../support/phone';
import { type ServerAddresses, startTestServer } from '../support/testServer';
import { runSeed } from './runSeed';
import { type Counts, createWorld, incrementCount } from './world';

const TEAM_BATCH_SIZE = 50;

const totalCounts: Counts = {};
const seedCounts: Counts = {};
const failedSeeds: number[] = [];

function readPositiveInteger(name: string, defaultValue: number) {
  const value = Number(process.env[name] ?? defaultValue);
  if (!Number.isSafeInteger(value) || value < 1)
    throw new Error(`${name} must be a positive integer.`);
  return value;
}

async function reportSeed(seed: number, sessions: Session[], server: ServerAddresses) {
  const world = await createWorld(seed, server.apiUrl, sessions);
  try {
    await runSeed(world, server);
    console.log(`Seed ${seed} passed.`);
  } catch (error) {
    failedSeeds.push(seed);
    console.error(world.log.join('\n'));
    console.error(error instanceof Error ? error.stack : error);
    console.error(`Seed ${seed} failed. Repeat: SIMULATION_SEED=${seed} npm run test:simulation\n`);
  }
  for (const [name, count] of Object.entries(world.counts)) {
    incrementCount(totalCounts, name, count);
    incrementCount(seedCounts, name);
  }
  await closePhones();
}

/** After SIGTERM it returns when the current seed ends. */
async function reportSeeds(seeds: number[], server: Awaited<ReturnType<typeof startTestServer>>) {
  let isTerminated = false;
  process.once('SIGTERM', () => (isTerminated = true));
  for (let offset = 0; offset < seeds.length; offset += TEAM_BATCH_SIZE) {
    const batch = seeds.slice(offset, offset + TEAM_BATCH_SIZE);
    const teams = await createTeams(batch, server.environment);
    for (const [index, seed] of batch.entries()) {
      await reportSeed(seed, teams[index]!, server.addresses);
      if (isTerminated) return;
    }
  }
}

/** Runs SIMULATION_RUNS consecutive seeds, starting at SIMULATION_SEED. */
async function runSimulation() {
  const firstSeed = readPositiveInteger('SIMULATION_SEED', 1);
  const runCount = readPositiveInteger('SIMULATION_RUNS', process.env.SIMULATION_SEED ? 1 : 5);
  const seeds = Array.from({ length: runCount }, (_, index) => firstSeed + index);
  const server = await startTestServer({ EMAIL_URL: 'dummymail://' });
  await reportSeeds(seeds, server).finally(server.stop);
  const names = Object.keys(totalCounts).sort();
  console.table(
    Object.fromEntries(
      names.map((name) => [name, { total: totalCounts[name], seeds: seedCounts[name] }]),
    ),
  );
  console.log(`Failed seeds: ${failedSeeds.join(', ') || 'none'}.`);
  process.exitCode = failedSeeds.length > 0 ? 1 : 0;
}

void runSimulation();
