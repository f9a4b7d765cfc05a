import { TextInput } from 'react-native';

// react-native-web lacks this function.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement?.closest('input, textarea') ?? null,
});
