import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './environment';
import { requireChromium } from './prerequisites';
import { activateServerEnvironment, runCommand, runManagementCommand } from './processes';

requireChromium();
activateServerEnvironment();
runManagementCommand('check_prerequisites', '--settings=dev.testing_settings');

runCommand('pytest', ['--quiet', '--numprocesses=auto', '--maxprocesses=4'], SERVER_DIRECTORY);
runCommand('npm', ['run', 'test:app'], ROOT_DIRECTORY);
runCommand('npm', ['run', 'test:e2e'], ROOT_DIRECTORY);
