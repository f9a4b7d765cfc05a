jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// @react-navigation/stack reads the deprecated InteractionManager when it is imported.
const printWarning = console.warn;
console.warn = (...parts) => {
  if (!String(parts[0]).startsWith('InteractionManager has been deprecated')) {
    printWarning(...parts);
  }
};
