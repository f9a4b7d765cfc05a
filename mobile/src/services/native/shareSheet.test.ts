import { writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

import { shareSheet } from './shareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/Caches',
  writeFile: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('shareSheet', () => {
  it('does not treat a cancelled file share as a failure', async () => {
    const file = { uri: 'file:///a.pdf', fileName: 'a.pdf', mimeType: 'application/pdf' };

    await shareSheet.shareFile(file);

    expect(Share.open).toHaveBeenCalledWith({
      url: 'file:///a.pdf',
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  it('does not treat a cancelled text share as a failure', async () => {
    await shareSheet.shareText('Lisbon');

    expect(Share.open).toHaveBeenCalledWith({ message: 'Lisbon', failOnCancel: false });
  });

  it('shares text as a file in the cache directory', async () => {
    await shareSheet.shareTextAsFile('🚋', { fileName: 'Day 1.ics', mimeType: 'text/calendar' });

    expect(writeFile).toHaveBeenCalledWith('/Caches/Day 1.ics', '🚋', 'utf8');
    expect(Share.open.mock.lastCall[0].url).toBe('file:///Caches/Day%201.ics');
  });

  it('rejects if the sheet fails to open', async () => {
    Share.open.mockRejectedValueOnce(new Error('No activity'));

    await expect(shareSheet.shareText('Lisbon')).rejects.toThrow('No activity');
  });

  it('opens no sheet if the file cannot be written', async () => {
    writeFile.mockRejectedValueOnce(new Error('Disk full'));
    const file = { fileName: 'Day 1.ics', mimeType: 'text/calendar' };

    await expect(shareSheet.shareTextAsFile('', file)).rejects.toThrow('Disk full');

    expect(Share.open).not.toHaveBeenCalled();
  });
});
