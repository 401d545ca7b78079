import { getDevEnvironment, PREVIEW_DIRECTORY } from './environment';
import {
  activateServerEnvironment,
  getServerCommands,
  runManagementCommand,
  runUntilStopped,
} from './processes';

const environment = getDevEnvironment();
Object.assign(process.env, environment);
activateServerEnvironment();
runManagementCommand('prepare_database');
runManagementCommand('seed');

console.log(`App: http://localhost:${environment.PREVIEW_PORT}\nAPI: ${environment.PUBLIC_URL}`);
runUntilStopped([
  ...getServerCommands(environment, '--reload --reload-dir portfolio_brief --reload-dir dev'),
  {
    name: 'app',
    command: `expo start --offline --port ${environment.PREVIEW_PORT}`,
    cwd: PREVIEW_DIRECTORY,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
  },
]);
