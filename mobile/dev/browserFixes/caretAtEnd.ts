// A phone puts the caret after the text of a field that code focuses. A browser puts it before
// the text of a textarea. A click still sets its own caret afterwards.

window.addEventListener('focusin', ({ target }) => {
  if (target instanceof HTMLTextAreaElement && target.selectionEnd === 0) {
    target.setSelectionRange(target.value.length, target.value.length);
  }
});
