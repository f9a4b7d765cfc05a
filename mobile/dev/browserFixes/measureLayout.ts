import { UIManager } from 'react-native';

// On a phone, `measureLayout` ignores the ancestor's scroll offset. react-native-web subtracts it,
// so a nested list that is measured after a scroll renders the wrong rows.

const { measureLayout } = UIManager;

UIManager.measureLayout = (node, ancestor, onFail, onSuccess) =>
  measureLayout(node, ancestor, onFail, (x, y, width, height) =>
    onSuccess(x, y + getScrollOffset(ancestor), width, height),
  );

function getScrollOffset(node: unknown): number {
  return node instanceof Element ? node.scrollTop : 0;
}
