import { BackHandler } from 'react-native';

// react-native-web has no BackHandler. Here the Escape key is Android's back button.

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

const listeners = new Set<BackListener>();

BackHandler.addEventListener = (_eventName, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

window.addEventListener('keydown', ({ key, timeStamp }) => {
  if (key === 'Escape') {
    [...listeners].reverse().some(listener => listener({ type: 'hardwareBackPress', timeStamp }));
  }
});
