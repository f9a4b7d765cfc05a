import type { AxiosRequestConfig } from 'axios';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AppServices } from '../services/appServices';
import { updateAccount, type User } from './account';
import { type ApiClient, createApiClient } from './apiClient';
import { ApiError, hasErrorCode } from './apiError';
import {
  refreshAccessToken,
  requestSignInCode,
  revokeRefreshToken,
  verifySignInCode,
} from './auth';
import { readSession, type StoredSession, type Tokens, writeSession } from './sessionStorage';

export interface SessionState {
  /** `expired`: `user` has no valid tokens. Their trips and queues wait for a new sign-in. */
  status: 'signedOut' | 'signedIn' | 'expired';
  user: User | null;
}

type SessionServices = Pick<
  AppServices,
  'apiUrl' | 'serverTransport' | 'storage' | 'secureStorage'
>;

/** Returns the ID of the account that can make requests, if any. */
export function selectAccountId({ status, user }: SessionState): string | null {
  return status === 'signedIn' && user ? user.id : null;
}

export async function loadSession(services: SessionServices): Promise<Session> {
  return new Session(services, await readSession(services));
}

function toSessionState({ user, tokens }: StoredSession): SessionState {
  if (!user) {
    return { status: 'signedOut', user };
  }
  return { status: tokens ? 'signedIn' : 'expired', user };
}

/** The account on this device, and the requests made in its name. */
export class Session {
  readonly state: StoreApi<SessionState>;

  private readonly anonymousClient: ApiClient;
  private tokens: Tokens | null;
  private activeRefresh: Promise<void> | null = null;

  constructor(
    private readonly services: SessionServices,
    stored: StoredSession,
  ) {
    this.state = createStore(() => toSessionState(stored));
    this.anonymousClient = createApiClient(services);
    this.tokens = stored.tokens;
  }

  getAccountId(): string | null {
    return selectAccountId(this.state.getState());
  }

  /** @throws ApiError unless `accountId` is signed in. */
  getAccessToken(accountId: string | null): string {
    return this.requireTokens(accountId).accessToken;
  }

  /** Returns a client whose requests fail, unsent, whenever `accountId` is not signed in. */
  getClient(accountId: string | null = this.getAccountId()): ApiClient {
    return { sendRequest: config => this.sendAuthorizedRequest(accountId, config) };
  }

  requestCode(email: string): Promise<void> {
    return requestSignInCode(this.anonymousClient, email);
  }

  async signIn(email: string, code: string): Promise<User> {
    const { user, ...tokens } = await verifySignInCode(this.anonymousClient, email, code);
    await this.saveSession({ user, tokens: { ...tokens, userId: user.id } });
    return user;
  }

  async setDisplayName(displayName: string): Promise<void> {
    const user = await updateAccount(this.getClient(), { displayName });
    if (user.id === this.getAccountId()) {
      await this.saveSession({ user, tokens: this.tokens });
    }
  }

  /** Forgets the user and the tokens. `signOut` in sync/server also removes their trips. */
  async endSession(): Promise<void> {
    if (this.tokens) {
      // Signing out must work offline. An unrevoked token has no other copy, and it expires.
      revokeRefreshToken(this.anonymousClient, this.tokens.refreshToken).catch(() => undefined);
    }
    await this.saveSession({ user: null, tokens: null });
  }

  private async sendAuthorizedRequest<Body>(
    accountId: string | null,
    config: AxiosRequestConfig,
  ): Promise<Body> {
    const sendWithTokens = ({ accessToken }: Tokens): Promise<Body> =>
      this.anonymousClient.sendRequest({
        ...config,
        headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
      });

    const tokens = this.requireTokens(accountId);
    try {
      return await sendWithTokens(tokens);
    } catch (error) {
      if (!hasErrorCode(error, 'not_authenticated')) {
        throw error;
      }
    }
    // A concurrent request may have refreshed `tokens` already, or be refreshing them.
    if (this.tokens === tokens) {
      this.activeRefresh ??= this.refreshTokens(tokens).finally(() => (this.activeRefresh = null));
      await this.activeRefresh;
    }
    return sendWithTokens(this.requireTokens(accountId));
  }

  /** Only the API's own refusal expires the session; any other failure leaves it signed in. */
  private async refreshTokens(tokens: Tokens): Promise<void> {
    try {
      const { accessToken } = await refreshAccessToken(this.anonymousClient, tokens.refreshToken);
      await this.replaceTokens(tokens, { ...tokens, accessToken });
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token')) {
        await this.replaceTokens(tokens, null);
      }
      throw error;
    }
  }

  /** Does nothing if a sign-in or a sign-out has replaced `previous` meanwhile. */
  private async replaceTokens(previous: Tokens, tokens: Tokens | null): Promise<void> {
    if (this.tokens === previous) {
      await this.saveSession({ user: this.state.getState().user, tokens });
    }
  }

  private requireTokens(accountId: string | null): Tokens {
    if (this.tokens?.userId !== accountId) {
      throw new ApiError('api', `accountId ${accountId} is not signed in`, {
        code: 'not_authenticated',
        detail: 'Sign in again to continue.',
      });
    }
    return this.tokens;
  }

  private saveSession(session: StoredSession): Promise<void> {
    this.tokens = session.tokens;
    this.state.setState(toSessionState(session));
    return writeSession(this.services, session);
  }
}
