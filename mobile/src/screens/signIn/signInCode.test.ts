import { parseSignInCode } from './signInCode';

describe('parseSignInCode', () => {
  it.each([
    '48201937',
    ' 4820 1937\n',
    '4820-1937',
    '４８２０１９３７',
    'For 10 minutes, your code is 48201937.',
  ])('reads the code from %j', text => {
    expect(parseSignInCode(text, '')).toBe('48201937');
  });

  it('keeps the digits of a partial code', () => {
    expect(parseSignInCode('48a2', '48')).toBe('482');
  });

  it('replaces a complete code with one pasted after it', () => {
    expect(parseSignInCode('1111111148201937', '11111111')).toBe('48201937');
  });

  it('replaces a partial code with a complete one pasted after it', () => {
    expect(parseSignInCode('4848201937', '48')).toBe('48201937');
  });

  it('starts again with a digit typed after a complete code', () => {
    expect(parseSignInCode('111111114', '11111111')).toBe('4');
  });

  it('deletes one digit of a complete code', () => {
    expect(parseSignInCode('4820193', '48201937')).toBe('4820193');
  });
});
