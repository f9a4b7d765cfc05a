import { getLinkHost, normalizeLinkUrl } from './links';

describe('normalizeLinkUrl', () => {
  it.each([
    [' Example.com/a ', 'https://Example.com/a'],
    ['example.com:8080/a', 'https://example.com:8080/a'],
    ['münchen.de', 'https://münchen.de'],
    ['Https://example.com', 'https://example.com'],
    ['\u200Bhttp://example.com\n', 'http://example.com'],
    ['https://example.com/my tickets.pdf', 'https://example.com/my%20tickets.pdf'],
    ['https://example.com/?q=a%2Fb#top', 'https://example.com/?q=a%2Fb#top'],
  ])('turns %j into %s', (text, expectedUrl) => {
    expect(normalizeLinkUrl(text)).toBe(expectedUrl);
  });

  it.each([
    '',
    'ftp://x',
    'javascript:alert(1)',
    'mailto:desk@example.com',
    'desk@example.com',
    'https://',
    'https://exa mple.com',
    'museum tickets',
    'museum',
    '12.50',
  ])('rejects %j', text => {
    expect(normalizeLinkUrl(text)).toBeNull();
  });
});

describe('getLinkHost', () => {
  it('drops "www." and the path', () => {
    expect(getLinkHost('https://www.Example.com/a')).toBe('example.com');
  });

  it('does not mistake credentials for the host', () => {
    expect(getLinkHost('https://bank.example@other.example/')).toBe('other.example');
  });
});
