import {
  getImageAsync,
  getStringAsync,
  getUrlAsync,
  hasImageAsync,
  hasStringAsync,
} from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({
  hasImageAsync: jest.fn(),
  getImageAsync: jest.fn(),
  hasStringAsync: jest.fn().mockResolvedValue(true),
  getStringAsync: jest.fn(),
  getUrlAsync: jest.fn(),
}));

describe('readContent', () => {
  it('reads an image as a data URI', async () => {
    hasImageAsync.mockResolvedValue(true);
    getImageAsync.mockResolvedValue({ data: 'data:image/jpeg;base64,/9j/' });

    expect(await clipboard.readContent()).toEqual({
      type: 'image',
      uri: 'data:image/jpeg;base64,/9j/',
    });
  });

  it('reads a link that was copied without text', async () => {
    hasImageAsync.mockResolvedValue(false);
    hasStringAsync.mockResolvedValueOnce(false);
    getUrlAsync.mockResolvedValue('https://example.com/');

    expect(await clipboard.readContent()).toEqual({ type: 'text', text: 'https://example.com/' });
  });

  it.each([true, false])('returns null for a refused paste with hasImage = %s', async hasImage => {
    hasImageAsync.mockResolvedValue(hasImage);
    getImageAsync.mockResolvedValue(null);
    getStringAsync.mockResolvedValue('');

    expect(await clipboard.readContent()).toBeNull();
  });
});
