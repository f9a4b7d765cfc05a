import { createContext, type RefObject, useContext, useEffect, useState } from 'react';
import { TextInput } from 'react-native';

import { useAppNavigation } from '../../navigation/routes';

/**
 * True while inputs must not take the focus. KeyboardAwareScrollView measures an input once, on
 * focus: in a sheet that is still below the screen, it would scroll that input out of view.
 */
export const FocusDeferralContext = createContext(false);

/** Returns true until the calling screen has finished sliding in. */
export function useIsOpening(): boolean {
  const navigation = useAppNavigation();
  const [isOpening, setIsOpening] = useState(true);
  useEffect(() => navigation.addListener('transitionEnd', () => setIsOpening(false)), [navigation]);
  return isOpening;
}

/** Returns the `autoFocus` prop of `input`. If focus is deferred, it focuses `input` afterwards. */
export function useAutoFocus(input: RefObject<TextInput | null>, shouldFocus: boolean): boolean {
  const isDeferred = useContext(FocusDeferralContext);
  const [shouldFocusLater] = useState(shouldFocus && isDeferred);

  useEffect(() => {
    if (shouldFocusLater && !isDeferred && !TextInput.State.currentlyFocusedInput()) {
      input.current?.focus();
    }
  }, [input, isDeferred, shouldFocusLater]);

  return shouldFocus && !shouldFocusLater;
}
