import { parseInviteCode } from '../../domain/inviteCodes';
import { formatInviteExpiry, formatInviteMessage } from './inviteText';

const invite = {
  code: 'K7QM4XPD',
  url: 'https://daystack.example/join/K7QM4XPD',
  expiresAt: '2027-05-09T09:00:00.000Z',
};

describe('formatInviteExpiry', () => {
  it.each([
    ['2027-05-02T09:00:30Z', 'Expires in 7 days.'],
    ['2027-05-08T08:00:00Z', 'Expires in 1 day.'],
    ['2027-05-09T04:00:00Z', 'Expires in 5 hours.'],
    ['2027-05-09T08:30:00Z', 'Expires within the hour.'],
  ])('at %s reads %j', (now, expected) => {
    expect(formatInviteExpiry(invite, new Date(now))).toBe(expected);
  });
});

describe('formatInviteMessage', () => {
  it('builds a message that Join accepts when it is pasted whole', () => {
    expect(parseInviteCode(formatInviteMessage(invite, 'Lisbon'))).toBe(invite.code);
  });
});
