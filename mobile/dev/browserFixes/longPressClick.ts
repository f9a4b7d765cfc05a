// A browser follows a touch long press with a click, which would land on
// the menu that the long press has just opened.

/** Pressable's default `delayLongPress`, less a margin. */
const LONG_PRESS_MS = 450;

let touchStartTime: number | null = null;

window.addEventListener('touchstart', event => (touchStartTime = event.timeStamp), {
  capture: true,
});

window.addEventListener(
  'touchend',
  event => {
    const isLongPress = touchStartTime !== null && event.timeStamp - touchStartTime > LONG_PRESS_MS;
    if (isLongPress && event.cancelable) {
      event.preventDefault();
    }
    touchStartTime = null;
  },
  { capture: true, passive: false },
);
