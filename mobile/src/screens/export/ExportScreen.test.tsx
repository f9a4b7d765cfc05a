import { act, screen } from '@testing-library/react-native';

import { buildBlock, buildDay, buildDocument, TRIP_ID } from '../../../test/builders';
import { pressButton, renderApp, renderComponent, selectOption } from '../../../test/render';
import { PdfTimeoutError, PdfWriteError } from '../../services/pdfRenderer';
import { ExportScreen } from './ExportScreen';

const datedDay = buildDay({ label: 'Belém', date: '2027-06-04' });
const undatedDay = buildDay({ label: 'Ideas' });
const document = buildDocument({
  days: [datedDay, undatedDay],
  blocks: [buildBlock('time', { dayId: datedDay.id })],
});

async function renderSheet({ dayId, documents = [document] } = {}) {
  const route = { params: { tripId: TRIP_ID, dayId } };
  const { services } = await renderComponent(<ExportScreen route={route} />, { documents });
  return services;
}

async function openSheetFromTripDetail() {
  const { services } = await renderApp({ documents: [document] });
  await pressButton(/Lisbon/);
  await pressButton('Export PDF');
  return services;
}

/** Keeps the next render pending, and returns a function that finishes it. */
function deferRender(pdfRenderer) {
  let resolveRender;
  pdfRenderer.renderPdf.mockReturnValueOnce(new Promise(resolve => (resolveRender = resolve)));
  return () => act(async () => resolveRender('file:///cache/export.pdf'));
}

describe('the scope', () => {
  it('is the whole trip by default', async () => {
    await renderSheet();

    expect(screen.getByRole('radio', { name: /Whole trip/ })).toBeChecked();
  });

  it('is the day that the sheet was opened for', async () => {
    await renderSheet({ dayId: datedDay.id });

    expect(screen.getByRole('radio', { name: /Belém/ })).toBeChecked();
  });

  it('is replaced by a message when the trip is gone', async () => {
    await renderSheet({ documents: [] });

    expect(screen.getByText('Nothing to export')).toBeOnTheScreen();
  });
});

describe('a PDF export', () => {
  it('shares the chosen day', async () => {
    const { shareSheet } = await renderSheet();

    await selectOption(/Belém/);
    await pressButton('Export');

    expect(shareSheet.shareFile).toHaveBeenCalledWith({
      uri: 'file:///cache/export.pdf',
      fileName: 'Lisbon - Day 1.pdf',
      mimeType: 'application/pdf',
    });
  });

  it('works offline', async () => {
    const { network, shareSheet } = await renderSheet();
    await act(async () => network.setConnected(false));

    await pressButton('Export');

    expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
  });

  it('shows progress until the file is written', async () => {
    const finishRender = deferRender((await renderSheet()).pdfRenderer);

    await pressButton('Export');
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await finishRender();

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('ignores a second tap', async () => {
    const { pdfRenderer } = await renderSheet();
    deferRender(pdfRenderer);

    await pressButton('Export');
    await pressButton('Export');

    expect(pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
  });

  it.each(['Cancel', 'Close'])('opens no share sheet after %s', async buttonName => {
    const { pdfRenderer, shareSheet } = await openSheetFromTripDetail();
    const finishRender = deferRender(pdfRenderer);

    await pressButton('Export');
    await pressButton(buttonName);
    await finishRender();

    expect(shareSheet.shareFile).not.toHaveBeenCalled();
  });

  it.each([
    [/took too long/, new PdfTimeoutError()],
    [/free storage/, new PdfWriteError()],
    [/couldn't be built/, new Error('Layout failed')],
  ])('explains a failure with %s', async (expected, error) => {
    const { pdfRenderer } = await renderSheet();
    pdfRenderer.renderPdf.mockRejectedValue(error);

    await pressButton('Export');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('succeeds on a retry', async () => {
    const { pdfRenderer, shareSheet } = await renderSheet();
    pdfRenderer.renderPdf.mockRejectedValueOnce(new PdfTimeoutError());

    await pressButton('Export');
    await pressButton('Try again');

    expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
    expect(screen.queryByText(/took too long/)).toBeNull();
  });

  it('retries a failed share sheet without rendering again', async () => {
    const { pdfRenderer, shareSheet } = await renderSheet();
    shareSheet.shareFile.mockRejectedValueOnce(new Error('No view controller'));

    await pressButton('Export');
    await pressButton('Try again');

    expect(shareSheet.shareFile).toHaveBeenCalledTimes(2);
    expect(pdfRenderer.renderPdf).toHaveBeenCalledTimes(1);
  });

  it('warns of an image that has not downloaded', async () => {
    await renderSheet({ documents: [buildDocument({ blocks: [buildBlock('image')] })] });

    expect(screen.getByText(/placeholder will print for 1 image/)).toBeOnTheScreen();
  });

  it('opens in the preview', async () => {
    await openSheetFromTripDetail();

    await pressButton('Preview');

    expect(await screen.findByTestId('pdf-view')).toHaveProp('uri', 'file:///cache/export.pdf');
  });
});

describe('a calendar export', () => {
  it('shares an .ics file', async () => {
    const { shareSheet } = await renderSheet();

    await selectOption('Calendar (.ics)');
    await pressButton('Export');

    expect(shareSheet.shareTextAsFile).toHaveBeenCalledWith(
      expect.stringContaining('SUMMARY:Tram to the castle'),
      { fileName: 'Lisbon.ics', mimeType: 'text/calendar' },
    );
  });

  it('warns of days that are left out', async () => {
    await renderSheet();

    await selectOption('Calendar (.ics)');

    expect(screen.getByText('1 day without a date will be left out.')).toBeOnTheScreen();
  });

  it.each([
    [/This day has no date/, { dayId: undatedDay.id }],
    [/This trip has no dated days/, { documents: [buildDocument()] }],
  ])('is disabled with %s', async (expected, options) => {
    await renderSheet(options);

    await selectOption('Calendar (.ics)');

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });
});

describe('a text export', () => {
  const expectedText = expect.stringContaining('09:00 · Tram to the castle');

  it('opens the share sheet', async () => {
    const { shareSheet } = await renderSheet();

    await selectOption('Text');
    await pressButton('Export');

    expect(shareSheet.shareText).toHaveBeenCalledWith(expectedText);
  });

  it('can be copied', async () => {
    const { clipboard } = await renderSheet();

    await selectOption('Text');
    await pressButton('Copy');

    expect(clipboard.writeText).toHaveBeenCalledWith(expectedText);
  });
});
