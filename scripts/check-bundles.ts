/** Exports the production entry for both phones, and checks each bundle's size and sources. */
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { MOBILE_DIRECTORY } from './environment';
import { runCommand } from './processes';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_MEGABYTES = 7;
const APP_ENTRY_SOURCE = '/apps/mobile/index.ts';
const DEV_SOURCE_PATTERN = /^\/dev\/|\/node_modules\/(@portfolio-brief\/dev|react-native-web)\//;

function checkBundle(platform: string): string[] {
  const directory = path.join(MOBILE_DIRECTORY, 'dist/_expo/static/js', platform);
  const mapName = readdirSync(directory).find((name) => name.endsWith('.map')) ?? '';
  const mapPath = path.join(directory, mapName);
  const { sources } = JSON.parse(readFileSync(mapPath, 'utf8')) as { sources: string[] };
  const megabytes = statSync(mapPath.replace(/\.map$/, '')).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB from ${sources.length} modules`);

  const problems = sources
    .filter((source) => DEV_SOURCE_PATTERN.test(source))
    .map((source) => `The ${platform} bundle contains ${source}.`);
  if (!sources.includes(APP_ENTRY_SOURCE)) {
    problems.push(`The ${platform} source map does not list ${APP_ENTRY_SOURCE}.`);
  }
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    problems.push(`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB.`);
  }
  return problems;
}

Object.assign(process.env, {
  EXPO_NO_TELEMETRY: '1',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
});
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
runCommand('expo', ['export', ...platformOptions, '--source-maps'], MOBILE_DIRECTORY);

const problems = PLATFORMS.flatMap(checkBundle);
if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exitCode = 1;
}
