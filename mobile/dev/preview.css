/* A text box shows focus with its own border. */
input,
textarea {
  outline: none;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

/* A touch on a drag handle moves its row instead of scrolling the list. */
[data-testid='drag-handle'] {
  touch-action: none;
  cursor: grab;
}

/* A long press on a card opens its menu instead of selecting text. */
[data-testid='block-card'] {
  user-select: none;
}

/* On the web, expo-checkbox draws a white square and adds an input of its own. */
input[type='checkbox'] {
  display: none;
}

input[type='checkbox'] + div {
  border-radius: inherit;
  background-color: transparent;
  background-position: center;
  background-size: 70%;
}

/* A phone's window never scrolls, not even to reveal a menu that is still sliding in. */
#root [role='main'] {
  overflow: clip;
}

/* Text in a row breaks a long word, as it does on a phone. */
:where(div[dir='auto']) {
  min-width: 0;
}
