import { randomUUID } from 'node:crypto';

import type { User } from '../../src/api/account';
import type { Schemas } from '../../src/api/apiClient';
import { Refusal } from './refusal';

export const TEST_SIGN_IN_CODE = '12345678';

export class Accounts {
  /** Clearing either map expires its tokens. */
  readonly accessTokens = new Map<string, User>();
  readonly refreshTokens = new Map<string, User>();

  private readonly usersByEmail = new Map<string, User>();
  private readonly emailsWithCode = new Set<string>();

  requestCode({ email }: Schemas['SignInCodeRequest']): void {
    this.emailsWithCode.add(email);
  }

  verifyCode({ email, code }: Schemas['VerificationRequest']): Schemas['Session'] {
    if (code !== TEST_SIGN_IN_CODE || !this.emailsWithCode.delete(email)) {
      throw new Refusal('invalid_code');
    }
    const user = this.usersByEmail.get(email) ?? { id: randomUUID(), email, displayName: '' };
    const refreshToken = randomUUID();
    this.usersByEmail.set(email, user);
    this.refreshTokens.set(refreshToken, user);
    return { ...this.issueAccessToken({ refreshToken }), refreshToken, user };
  }

  issueAccessToken({ refreshToken }: Schemas['RefreshTokenRequest']): Schemas['AccessToken'] {
    const user = this.refreshTokens.get(refreshToken);
    if (!this.isActive(user)) {
      throw new Refusal('invalid_refresh_token');
    }
    const accessToken = randomUUID();
    this.accessTokens.set(accessToken, user);
    return { accessToken };
  }

  revokeRefreshToken({ refreshToken }: Schemas['RefreshTokenRequest']): void {
    this.refreshTokens.delete(refreshToken);
  }

  authenticateUser(accessToken: string): User {
    const user = this.accessTokens.get(accessToken);
    if (!this.isActive(user)) {
      throw new Refusal('not_authenticated');
    }
    return user;
  }

  deleteUser(user: User): void {
    this.usersByEmail.delete(user.email);
  }

  private isActive(user: User | undefined): user is User {
    return user !== undefined && this.usersByEmail.get(user.email) === user;
  }
}
