import { sanitizeText } from './text';

describe('sanitizeText', () => {
  it.each([
    ['NUL', 'a\0b'],
    ['an unpaired high surrogate', 'a\uD83Db'],
    ['an unpaired low surrogate', 'a\uDE8Bb'],
  ])('removes %s and keeps its neighbours', (_name, text) => {
    expect(sanitizeText(text)).toBe('ab');
  });

  it('keeps a surrogate pair', () => {
    expect(sanitizeText('🚋')).toBe('🚋');
  });
});
