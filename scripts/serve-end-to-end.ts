/** The stack that Playwright starts: a new database, the real server, and the exported dev entry. */
import { rmSync } from 'node:fs';

import { getEndToEndEnvironment, PREVIEW_DIRECTORY } from './environment';
import {
  activateServerEnvironment,
  getServerCommands,
  runCommand,
  runManagementCommand,
  runUntilStopped,
} from './processes';

const environment = getEndToEndEnvironment();
const outputDirectory = `dist/${environment.PREVIEW_PORT}`;
Object.assign(process.env, environment);
activateServerEnvironment();
rmSync(environment.AUDIO_DIRECTORY, { recursive: true, force: true });
runManagementCommand('prepare_database', '--recreate');
runManagementCommand('seed');
runCommand(
  'expo',
  ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory],
  PREVIEW_DIRECTORY,
);

runUntilStopped([
  ...getServerCommands(environment),
  {
    name: 'app',
    command: `serve --single --no-clipboard --no-request-logging --listen tcp://127.0.0.1:${environment.PREVIEW_PORT} ${outputDirectory}`,
    cwd: PREVIEW_DIRECTORY,
    env: { NO_UPDATE_CHECK: '1' },
  },
]);
