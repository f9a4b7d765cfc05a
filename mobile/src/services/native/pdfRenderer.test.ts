import { exists, moveFile, readFile, unlink } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { PdfTimeoutError, PdfWriteError } from '../pdfRenderer';
import { pdfRenderer } from './pdfRenderer';

jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/app data/Caches',
  exists: jest.fn(),
  mkdir: jest.fn(),
  moveFile: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///app%20data/a.ttf' }) }),
  },
}));

const request = {
  html: '<p>Lisbon</p>',
  fileName: 'Lisbon.pdf',
  page: { width: 595, height: 842, margin: 48 },
};
const nativeResult = { filePath: '/tmp/generated.pdf', numberOfPages: '2' };

beforeEach(() => {
  jest.useFakeTimers();
  jest.restoreAllMocks();
  jest.resetAllMocks();
  generatePDF.mockResolvedValue(nativeResult);
  exists.mockResolvedValue(true);
});

describe('renderPdf', () => {
  it('passes the whole page layout and a white background, but no file name', async () => {
    await pdfRenderer.renderPdf(request);

    expect(generatePDF).toHaveBeenCalledWith({
      html: '<p>Lisbon</p>',
      width: 595,
      height: 842,
      padding: 48,
      bgColor: '#FFFFFF',
      shouldPrintBackgrounds: true,
    });
  });

  it('sets the margins in CSS on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await pdfRenderer.renderPdf(request);

    expect(generatePDF.mock.lastCall[0].html).toContain('@page { margin: 48pt }');
  });

  it('moves the file to the cache directory under its name', async () => {
    await pdfRenderer.renderPdf(request);

    expect(moveFile).toHaveBeenCalledWith('/tmp/generated.pdf', '/app data/Caches/pdf/Lisbon.pdf');
  });

  it('returns an encoded file URI', async () => {
    const uri = await pdfRenderer.renderPdf({ ...request, fileName: 'Belém & Sintra.pdf' });

    expect(uri).toBe('file:///app%20data/Caches/pdf/Bel%C3%A9m%20%26%20Sintra.pdf');
  });

  it('deletes the previous export', async () => {
    await pdfRenderer.renderPdf(request);

    expect(unlink).toHaveBeenCalledWith('/app data/Caches/pdf');
  });

  it('rejects if the library resolves without writing a file', async () => {
    exists.mockResolvedValue(false);

    await expect(pdfRenderer.renderPdf(request)).rejects.toThrow(PdfWriteError);
  });

  it('rejects a PDF without pages', async () => {
    generatePDF.mockResolvedValue({ ...nativeResult, numberOfPages: '0' });

    await expect(pdfRenderer.renderPdf(request)).rejects.toThrow('numberOfPages 0');
  });

  it('rejects if the library rejects', async () => {
    generatePDF.mockRejectedValue(new Error('Layout failed'));

    await expect(pdfRenderer.renderPdf(request)).rejects.toThrow('Layout failed');
  });

  it('times out if the library never settles', async () => {
    generatePDF.mockReturnValue(new Promise(() => {}));

    const result = pdfRenderer.renderPdf(request).catch(error => error);
    await jest.runAllTimersAsync();

    expect(await result).toBeInstanceOf(PdfTimeoutError);
  });

  it('renders again after a timeout', async () => {
    generatePDF.mockReturnValueOnce(new Promise(() => {}));
    pdfRenderer.renderPdf(request).catch(() => {});
    await jest.runAllTimersAsync();

    expect(await pdfRenderer.renderPdf(request)).toMatch(/Lisbon\.pdf$/);
  });

  it('starts a second call only after the first has finished', async () => {
    generatePDF.mockReturnValueOnce(
      new Promise(resolve => setTimeout(resolve, 1000, nativeResult)),
    );

    pdfRenderer.renderPdf(request);
    pdfRenderer.renderPdf(request);

    await jest.advanceTimersByTimeAsync(999);
    expect(generatePDF).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(generatePDF).toHaveBeenCalledTimes(2);
  });
});

describe('loadFonts', () => {
  it('reads each font from its decoded path', async () => {
    readFile.mockResolvedValue('AAEAAA==');

    const fonts = await pdfRenderer.loadFonts();

    expect(readFile).toHaveBeenCalledWith('file:///app data/a.ttf', 'base64');
    expect(fonts).toContainEqual({ family: 'BricolageGrotesque-Bold', base64: 'AAEAAA==' });
  });
});
