import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from './environment';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findExecutable(command: string): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  return directories.map((directory) => path.join(directory, command)).find(existsSync);
}

export function requireExecutable(command: string): void {
  if (!findExecutable(command)) {
    exitWithMessage(`${command} is not on PATH. Install it first.`);
  }
}

export function requireChromium(): string {
  return (
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map(findExecutable).find(Boolean) ??
    exitWithMessage('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.')
  );
}

/** Returns the directory of the server's Python executables. */
export function requireServerPackages(): string {
  requireExecutable('poetry');
  const { stdout } = spawnSync('poetry', ['env', 'info', '--path'], {
    cwd: SERVER_DIRECTORY,
    encoding: 'utf8',
  });
  const binDirectory = path.join(stdout.trim(), 'bin');
  if (!existsSync(path.join(binDirectory, 'celery'))) {
    exitWithMessage("The server's packages are missing. Run: poetry -C apps/server install");
  }
  return binDirectory;
}
