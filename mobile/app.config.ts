import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

const ENV_FILE = path.join(__dirname, '../.env');

/** A phone reaches the development server at this computer's address on the local network. */
function getDevelopmentApiUrl(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const host = addresses.find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;
  return `http://${host ?? 'localhost'}:${process.env.PORT || 8000}`;
}

function getApiUrl(): string {
  const apiUrl = process.env.API_URL?.replace(/\/+$/, '');
  // Xcode sets CONFIGURATION, and the bundler sets NODE_ENV.
  const isRelease =
    process.env.CONFIGURATION === 'Release' || process.env.NODE_ENV === 'production';
  if (isRelease && !apiUrl?.startsWith('https://')) {
    throw new Error(`A release build needs an https API_URL in .env; got "${apiUrl ?? ''}"`);
  }
  return apiUrl || getDevelopmentApiUrl();
}

/** Adds the settings from the repository's .env file to app.json, at each build. */
export default function getAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  if (existsSync(ENV_FILE)) {
    process.loadEnvFile(ENV_FILE);
  }
  return {
    ...config,
    extra: {
      appVersion: config.version,
      apiUrl: getApiUrl(),
      mapboxAccessToken: process.env.MAPBOX_ACCESS_TOKEN || undefined,
      mapStyleUrl: process.env.MAP_STYLE_URL || undefined,
    },
  };
}
