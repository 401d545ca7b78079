import { spawnSync } from 'node:child_process';
import path from 'node:path';

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently';

import { SERVER_DIRECTORY, type StackEnvironment } from './environment';
import { requireExecutable, requireServerPackages } from './prerequisites';

/** Checks the server's prerequisites, and puts its Python executables on this process's PATH. */
export function activateServerEnvironment(): void {
  requireExecutable('espeak-ng');
  process.env.PATH = [requireServerPackages(), process.env.PATH].join(path.delimiter);
}

/** Runs a command to its end, and exits this process with its status if it fails. */
export function runCommand(command: string, args: string[], cwd: string): void {
  const { status } = spawnSync(command, args, { cwd, stdio: 'inherit' });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
}

export function runManagementCommand(...args: string[]): void {
  runCommand('python', ['manage.py', ...args], SERVER_DIRECTORY);
}

export function getServerCommands(
  environment: StackEnvironment,
  uvicornOptions = '',
): ConcurrentlyCommandInput[] {
  const address = `--host ${environment.API_HOST} --port ${environment.API_PORT}`;
  const worker = 'celery -A config --quiet worker --pool threads --without-mingle --without-gossip';
  const commands = {
    api: `uvicorn config.asgi:application ${address} --log-level warning ${uvicornOptions}`,
    interactive: `${worker} --hostname interactive --queues interactive --concurrency 4`,
    background: `${worker} --hostname background --queues scheduled,audio,quotes --concurrency 4`,
    beat: `celery -A config --quiet beat --schedule var/beat-${environment.API_PORT}`,
    brokerage: `python manage.py run_fake_brokerage --port ${environment.FAKE_BROKERAGE_PORT}`,
  };
  return Object.entries(commands).map(([name, command]) => ({
    name,
    command,
    cwd: SERVER_DIRECTORY,
    env: { PYTHONUNBUFFERED: '1' },
  }));
}

/** Runs the commands together. Ctrl-C, or the exit of any one, stops them all. */
export function runUntilStopped(commands: ConcurrentlyCommandInput[]): void {
  const { result } = concurrently(commands, {
    killOthersOn: ['success', 'failure'],
    prefixColors: 'auto',
  });
  result.catch(() => {
    process.exitCode = 1;
  });
}
