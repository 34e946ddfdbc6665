import { type ChildProcess, execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

export type Environment = Record<string, string>;

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Asks Poetry once, because `poetry run` adds a second to every call. */
function getPythonPath(): string {
  process.env.VIALTRAIL_PYTHON ??= execFileSync('poetry', ['env', 'info', '--executable'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
  }).trim();
  return process.env.VIALTRAIL_PYTHON;
}

function buildOptions(environment: Environment): { cwd: string; env: NodeJS.ProcessEnv } {
  const env = {
    ...process.env,
    DJANGO_SETTINGS_MODULE: 'config.settings.development',
    ...environment,
  };
  return { cwd: SERVER_DIRECTORY, env };
}

function describeFailure(error: Error & { stderr?: string }): string {
  if (error.message.includes('poetry ENOENT')) {
    return 'Poetry is not on PATH. Install Poetry 2, then run: poetry -C server install';
  }
  if (/poetry env info|ENOENT|ModuleNotFoundError/.test(error.message)) {
    const reason = error.message.trim().split('\n').at(-1);
    return `The server's packages are missing. Run: poetry -C server install (${reason})`;
  }
  return error.stderr?.trim() || error.message;
}

/** Runs the server's Python in `server/` and returns its standard output. */
export async function runPython(
  pythonArguments: string[],
  environment: Environment = {},
): Promise<string> {
  try {
    return (await promisify(execFile)(getPythonPath(), pythonArguments, buildOptions(environment)))
      .stdout;
  } catch (error) {
    throw new Error(describeFailure(error as Error), { cause: error });
  }
}

/** `output` is a file descriptor. */
export function spawnPython(
  pythonArguments: string[],
  environment: Environment,
  output: number | 'inherit' = 'inherit',
): ChildProcess {
  return spawn(getPythonPath(), pythonArguments, {
    ...buildOptions(environment),
    stdio: ['ignore', output, output],
  });
}

export async function stopProcess(
  child: ChildProcess,
  signal: NodeJS.Signals = 'SIGTERM',
): Promise<void> {
  if (child.kill(signal)) await once(child, 'exit');
}
