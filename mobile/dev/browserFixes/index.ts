// Each module makes the browser behave like a phone in one respect.
import './backHandler';
import './caretAtEnd';
import './coveredScreens.css';
import './focusedInput';
import './focusWithoutScroll';
import './fontScale';
import './layoutOnMove';
import './listBatching';
import './longPressClick';
import './measureLayout';
import './navigatorPage';
