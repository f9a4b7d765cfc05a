import { parseInviteCode } from './inviteCodes';

describe('parseInviteCode', () => {
  it.each([
    'K7QM4XPD',
    ' k7qm 4xpd\n',
    'K7QM-4XPD',
    'K7QM\u20134XPD',
    '\u200BK7QM\u00A04XPD',
    'daystack://join/K7QM4XPD',
    'https://daystack.example/join/k7qm-4xpd/?source=chat',
    'Plan “Lisbon” with me: https://daystack.example/join/K7QM4XPD. See you there!',
  ])('reads the code from %j', text => {
    expect(parseInviteCode(text)).toBe('K7QM4XPD');
  });

  it.each([
    '',
    'K7QM4XP',
    'K7QM4XPD2',
    'K7QM4XP0',
    'daystack://join',
    'https://daystack.example/join/K7QM4XPD2',
  ])('finds no code in %j', text => {
    expect(parseInviteCode(text)).toBeNull();
  });
});
