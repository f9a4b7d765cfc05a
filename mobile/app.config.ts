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

function validateReleaseApiUrl(apiUrl: string): void {
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(`A release build needs an https API_URL in .env; got "${apiUrl}"`);
  }
  // Xcode exports this build setting. With another host, invite links would open in Safari.
  const linkHost = process.env.DAYSTACK_LINK_HOST;
  const { hostname } = new URL(apiUrl);
  if (linkHost && linkHost !== hostname) {
    throw new Error(
      `Set the Xcode build setting DAYSTACK_LINK_HOST to "${hostname}", the host of API_URL; got "${linkHost}"`,
    );
  }
}

function getApiUrl(): string {
  const apiUrl = process.env.API_URL?.replace(/\/+$/, '') ?? '';
  // Xcode sets CONFIGURATION, and the bundler sets NODE_ENV.
  if (process.env.CONFIGURATION === 'Release' || process.env.NODE_ENV === 'production') {
    validateReleaseApiUrl(apiUrl);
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
