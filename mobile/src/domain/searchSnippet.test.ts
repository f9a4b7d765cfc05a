import { buildSnippet } from './searchSnippet';

function formatSnippet(text: string, terms: string[]) {
  const segments = buildSnippet(text, terms);
  return segments.map(segment => (segment.isMatch ? `[${segment.text}]` : segment.text)).join('');
}

describe('buildSnippet', () => {
  it('marks each term with its original accents and case', () => {
    expect(formatSnippet('Pastéis de Belém', ['belem', 'pasteis'])).toBe('[Pastéis] de [Belém]');
  });

  it('marks the right range after characters that normalize to two', () => {
    expect(formatSnippet('Große Straße 12', ['strasse'])).toBe('Große [Straße] 12');
  });

  it('keeps a combining accent with its letter', () => {
    expect(formatSnippet('Cafe\u0301 Azul', ['cafe'])).toBe('[Cafe\u0301] Azul');
  });

  it('does not repeat text that two terms match', () => {
    expect(formatSnippet('Lisbon', ['lisb', 'is', 'sbo'])).toBe('[Lisb][o]n');
  });

  it('starts at a word shortly before a distant match', () => {
    const text = `${'Walk along the river.\n'.repeat(50)}Door code 4471`;

    expect(formatSnippet(text, ['4471'])).toBe('…along the river. Door code [4471]');
  });

  it('does not split an emoji', () => {
    expect(formatSnippet(`${'🚋'.repeat(40)}-tram`, ['tram'])).toBe(`…${'🚋'.repeat(15)}-[tram]`);
  });
});
