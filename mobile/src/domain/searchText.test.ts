import { normalizeSearchText } from './searchText';

describe('normalizeSearchText', () => {
  it.each([
    ['Tram 28', 'tram 28'],
    ['São JOÃO', 'sao joao'],
    ['Cafe\u0301', 'cafe'],
    ['Łódź', 'lodz'],
    ['Tromsø', 'tromso'],
    ['Straße', 'strasse'],
    ['Đà Nẵng', 'da nang'],
    ['İstanbul Topkapı', 'istanbul topkapi'],
    ['Þingvellir', 'thingvellir'],
    ['King’s Cross', "king's cross"],
    ['ＪＲ', 'jr'],
    ['東京', '東京'],
  ])('folds %s to %s', (text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it('keeps an upper-case Greek prefix a prefix of its word', () => {
    expect(normalizeSearchText('Θεσσαλονίκη')).toContain(normalizeSearchText('ΘΕΣ'));
  });
});
