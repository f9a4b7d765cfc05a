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
