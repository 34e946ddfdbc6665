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

/** Runs SIMULATION_RUNS consecutive seeds, starting at SIMULATION_SEED. */
async function runSimulation() {
  const firstSeed = readPositiveInteger('SIMULATION_SEED', 1);
  const runCount = readPositiveInteger('SIMULATION_RUNS', process.env.SIMULATION_SEED ? 1 : 8);
  const seeds = Array.from({ length: runCount }, (_, index) => firstSeed + index);
  const server = await startTestServer({ EMAIL_URL: 'dummymail://' });
  try {
    while (seeds.length > 0) {
      const batch = seeds.splice(0, TEAM_BATCH_SIZE);
      const teams = await createTeams(batch, server.environment);
      for (const [index, seed] of batch.entries())
        await reportSeed(seed, teams[index]!, server.addresses);
      console.log(
        `Seeds ${firstSeed} to ${batch.at(-1)}: ${failedSeeds.length} failed. ${failedSeeds}`,
      );
    }
  } finally {
    await server.stop();
  }
  const names = Object.keys(totalCounts).sort();
  console.table(
    Object.fromEntries(
      names.map((name) => [name, { total: totalCounts[name], seeds: seedCounts[name] }]),
    ),
  );
  process.exitCode = failedSeeds.length > 0 ? 1 : 0;
}

void runSimulation();
