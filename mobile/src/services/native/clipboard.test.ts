import { getImageAsync, getStringAsync, hasImageAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({
  hasImageAsync: jest.fn(),
  getImageAsync: jest.fn(),
  getStringAsync: jest.fn(),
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

  it.each([true, false])('returns null for a refused paste with hasImage = %s', async hasImage => {
    hasImageAsync.mockResolvedValue(hasImage);
    getImageAsync.mockResolvedValue(null);
    getStringAsync.mockResolvedValue('');

    expect(await clipboard.readContent()).toBeNull();
  });
});
