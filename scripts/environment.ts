import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps', 'server');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps', 'mobile');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(ENV_FILE)) {
  process.loadEnvFile(ENV_FILE);
}

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/portfolio_brief';

/** The variables that tie one server and one app together. */
export interface StackEnvironment extends Record<string, string> {
  API_HOST: string;
  API_PORT: string;
  PREVIEW_PORT: string;
  FAKE_BROKERAGE_PORT: string;
  PUBLIC_URL: string;
  EXPO_PUBLIC_API_URL: string;
}

export function getDevEnvironment(): StackEnvironment {
  const apiPort = process.env.API_PORT ?? '8000';
  const publicUrl = process.env.PUBLIC_URL ?? `http://localhost:${apiPort}`;
  return {
    DJANGO_SETTINGS_MODULE: 'dev.settings',
    API_HOST: process.env.API_HOST ?? '127.0.0.1',
    API_PORT: apiPort,
    PREVIEW_PORT: process.env.PREVIEW_PORT ?? '8081',
    FAKE_BROKERAGE_PORT: process.env.FAKE_BROKERAGE_PORT ?? '8001',
    PUBLIC_URL: publicUrl,
    EXPO_PUBLIC_API_URL: publicUrl,
    EXPO_NO_TELEMETRY: '1',
  };
}

/** A database, Redis keys and an audio directory that never overlap with the dev data. */
export function getIsolatedStorage(nameSuffix: string) {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname += `_${nameSuffix}`;
  const databaseName = databaseUrl.pathname.slice(1);
  return {
    DATABASE_URL: databaseUrl.href,
    REDIS_KEY_PREFIX: databaseName,
    AUDIO_DIRECTORY: path.join(SERVER_DIRECTORY, 'var', databaseName),
  };
}

/** A stack with its own storage and ports, so it runs beside `npm run dev`. */
export function getEndToEndEnvironment(): StackEnvironment & { AUDIO_DIRECTORY: string } {
  const basePort = Number(process.env.E2E_BASE_PORT ?? 18000);
  const publicUrl = `http://localhost:${basePort}`;
  return {
    DJANGO_SETTINGS_MODULE: 'dev.testing_settings',
    ...getIsolatedStorage('e2e'),
    API_HOST: '127.0.0.1',
    API_PORT: String(basePort),
    PREVIEW_PORT: String(basePort + 1),
    FAKE_BROKERAGE_PORT: String(basePort + 2),
    PUBLIC_URL: publicUrl,
    EXPO_PUBLIC_API_URL: publicUrl,
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  };
}
