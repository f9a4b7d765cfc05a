// A browser scrolls even clipped ancestors to reveal a focused input, which displaces the whole
// app while a sheet with an auto-focused field is still sliding in.

const focusElement = HTMLElement.prototype.focus;

HTMLElement.prototype.focus = function (options) {
  focusElement.call(this, { ...options, preventScroll: true });
};
