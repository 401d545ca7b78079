/** Builds the production entry for the platform in the first argument, against `npm run dev`. */
import { getDevEnvironment, MOBILE_DIRECTORY, ROOT_DIRECTORY } from './environment';
import { requireExecutable } from './prerequisites';
import { runCommand } from './processes';

const [platform, ...expoOptions] = process.argv.slice(2);
const environment = getDevEnvironment();
Object.assign(process.env, environment);

if (platform === 'android') {
  // Makes localhost on the connected device or emulator reach this computer.
  requireExecutable('adb');
  for (const port of [environment.API_PORT, environment.FAKE_BROKERAGE_PORT]) {
    runCommand('adb', ['reverse', `tcp:${port}`, `tcp:${port}`], ROOT_DIRECTORY);
  }
}

const bundlerPort = String(Number(environment.PREVIEW_PORT) + 1);
runCommand('expo', [`run:${platform}`, '--port', bundlerPort, ...expoOptions], MOBILE_DIRECTORY);
