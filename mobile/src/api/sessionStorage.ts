import { z } from 'zod';

import type { AppServices } from '../services/appServices';
import type { User } from './account';

// The user is stored beside the trips and the tokens in the Keychain. A reinstall keeps only the
// Keychain, and a restored backup only the trips, so a session needs both.
const USER_KEY = 'user';
const TOKENS_KEY = 'tokens';

const userSchema = z.object({ id: z.string(), email: z.string(), displayName: z.string() });
const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});

export type Tokens = z.infer<typeof tokensSchema>;

export interface StoredSession {
  user: User | null;
  /** If present, these belong to `user`. */
  tokens: Tokens | null;
}

type Storages = Pick<AppServices, 'storage' | 'secureStorage'>;

/** Deletes tokens that an earlier installation left in the Keychain. */
export async function readSession({ storage, secureStorage }: Storages): Promise<StoredSession> {
  const [userText, tokensText] = await Promise.all([
    storage.getItem(USER_KEY),
    secureStorage.getItem(TOKENS_KEY),
  ]);
  const user = parseValue(userText, userSchema);
  const tokens = parseValue(tokensText, tokensSchema);
  if (tokens && tokens.userId !== user?.id) {
    await secureStorage.removeItem(TOKENS_KEY);
    return { user, tokens: null };
  }
  return { user, tokens };
}

export async function writeSession(
  { storage, secureStorage }: Storages,
  { user, tokens }: StoredSession,
): Promise<void> {
  await Promise.all([
    user ? storage.setItem(USER_KEY, JSON.stringify(user)) : storage.removeItem(USER_KEY),
    tokens
      ? secureStorage.setItem(TOKENS_KEY, JSON.stringify(tokens))
      : secureStorage.removeItem(TOKENS_KEY),
  ]);
}

/** A damaged value counts as missing, since signing in replaces it. */
function parseValue<Value>(text: string | null, schema: z.ZodType<Value>): Value | null {
  try {
    return text === null ? null : schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
