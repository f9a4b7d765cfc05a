// Each module makes the browser behave like a phone in one respect.
import './backHandler';
import './focusWithoutScroll';
import './layoutOnMove';
import './longPressClick';
