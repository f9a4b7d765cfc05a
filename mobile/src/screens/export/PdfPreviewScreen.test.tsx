import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton, renderComponent } from '../../../test/render';
import { PdfPreviewScreen } from './PdfPreviewScreen';

const file = { uri: 'file:///cache/a.pdf', fileName: 'Lisbon.pdf', mimeType: 'application/pdf' };

async function renderPreview() {
  const { services } = await renderComponent(<PdfPreviewScreen route={{ params: { file } }} />);
  return services;
}

function firePdfViewEvent(eventName, value) {
  return fireEventAsync(screen.getByTestId('pdf-view'), eventName, value);
}

describe('PdfPreviewScreen', () => {
  it('replaces the spinner with the page count once the file has loaded', async () => {
    await renderPreview();
    expect(screen.getByLabelText('Loading the preview')).toBeOnTheScreen();

    await firePdfViewEvent('load', 3);

    expect(screen.getByText('3 pages · Lisbon.pdf')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Loading the preview')).toBeNull();
  });

  it('shares the file', async () => {
    const { shareSheet } = await renderPreview();

    await pressButton('Export');

    expect(shareSheet.shareFile).toHaveBeenCalledWith(file);
  });

  it('explains that the share sheet failed', async () => {
    const { shareSheet } = await renderPreview();
    shareSheet.shareFile.mockRejectedValue(new Error('No view controller'));

    await pressButton('Export');

    expect(screen.getByText("The share sheet couldn't be opened.")).toBeOnTheScreen();
  });

  it('loads the file again after an error', async () => {
    await renderPreview();
    await firePdfViewEvent('error', new Error('Load pdf failed'));
    expect(screen.getByText('No preview')).toBeOnTheScreen();

    await pressButton('Try again');

    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });
});
