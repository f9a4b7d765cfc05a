import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativePdfView } from './NativePdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdfView() {
  const props = { uri: 'file:///cache/Lisbon.pdf', onLoad: jest.fn(), onError: jest.fn() };
  render(<NativePdfView {...props} />);
  return props;
}

describe('NativePdfView', () => {
  it('reports the page count', () => {
    const { onLoad } = renderPdfView();

    fireEvent(screen.root, 'loadComplete', 3, '/cache/Lisbon.pdf', { width: 595, height: 842 });

    expect(onLoad).toHaveBeenCalledWith(3);
  });

  it('reports a file that fails to load', () => {
    const { onError } = renderPdfView();
    const error = new Error('Load pdf failed');

    fireEvent(screen.root, 'error', error);

    expect(onError).toHaveBeenCalledWith(error);
  });
});
