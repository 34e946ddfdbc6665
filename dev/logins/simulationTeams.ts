import type { Session } from '../../src/domain/records';
import { type Environment, runPython } from '../server/python';

/** Returns, for each seed, the sessions of a PM, two technicians, a courier and a lab user. */
export async function createTeams(seeds: number[], environment: Environment): Promise<Session[][]> {
  const script = `from simulation_teams import print_teams; print_teams(${JSON.stringify(seeds)})`;
  const output = await runPython(['manage.py', 'shell', '--no-imports', '--command', script], {
    ...environment,
    PYTHONPATH: __dirname,
  });
  return JSON.parse(output) as Session[][];
}
