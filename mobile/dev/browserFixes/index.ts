// Each module makes the browser behave like a phone in one respect.
import './backHandler';
import './caretAtEnd';
import './focusWithoutScroll';
import './layoutOnMove';
import './longPressClick';
