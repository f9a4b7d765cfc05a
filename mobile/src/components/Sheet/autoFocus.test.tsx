import { act, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { pressButton, renderApp } from '../../../test/render';

const focusInput = jest.mocked(TextInput.prototype.focus);

async function openSheet() {
  await renderApp();
  focusInput.mockClear();
  await pressButton('New trip');
}

function finishTransition() {
  return act(() => jest.advanceTimersByTimeAsync(1000));
}

describe('an auto-focused input in a full-height sheet', () => {
  it('has no focus while the sheet slides in', async () => {
    await openSheet();

    expect(screen.getByLabelText('Title')).toHaveProp('autoFocus', false);
    expect(focusInput).not.toHaveBeenCalled();
  });

  it('takes the focus once the sheet is open', async () => {
    await openSheet();

    await finishTransition();

    expect(focusInput).toHaveBeenCalledTimes(1);
  });

  it('leaves the focus with an input that the user has chosen meanwhile', async () => {
    await openSheet();
    const focusedInput = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({});

    await finishTransition();
    focusedInput.mockRestore();

    expect(focusInput).not.toHaveBeenCalled();
  });
});
