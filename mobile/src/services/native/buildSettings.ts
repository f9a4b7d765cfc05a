import Constants from 'expo-constants';
import { z } from 'zod';

const buildSettingsSchema = z.object({
  appVersion: z.string(),
  apiUrl: z.string(),
  mapboxAccessToken: z.string().optional(),
  mapStyleUrl: z.string().optional(),
});

export type BuildSettings = z.infer<typeof buildSettingsSchema>;

/** Reads the values that app.config.ts embedded in this build. */
export function readBuildSettings(): BuildSettings {
  return buildSettingsSchema.parse(Constants.expoConfig?.extra);
}
