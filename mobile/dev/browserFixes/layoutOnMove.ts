// react-native-web fires `onLayout` from a ResizeObserver, so a row that only moves reports
// nothing, and a later drag uses its old offset. Observing a node again makes it report.

const LIST_CHILD_SELECTOR = '[data-testid="block-list"] > * > *';

window.ResizeObserver = class extends ResizeObserver {
  /** The index and offset at which each observed list child last reported. */
  private readonly positions = new Map<HTMLElement, string>();
  private animationFrame = 0;

  constructor(callback: ResizeObserverCallback) {
    super((entries, observer) => {
      callback(entries, observer);
      this.scheduleMoveCheck();
    });
  }

  override observe(target: Element, options?: ResizeObserverOptions): void {
    super.observe(target, options);
    if (target instanceof HTMLElement && target.matches(LIST_CHILD_SELECTOR)) {
      this.positions.set(target, getPosition(target));
    }
  }

  override unobserve(target: Element): void {
    super.unobserve(target);
    if (target instanceof HTMLElement && this.positions.delete(target)) {
      this.scheduleMoveCheck();
    }
  }

  private scheduleMoveCheck(): void {
    cancelAnimationFrame(this.animationFrame);
    this.animationFrame = requestAnimationFrame(() => {
      for (const [node, position] of [...this.positions]) {
        if (getPosition(node) !== position) {
          this.unobserve(node);
          this.observe(node);
        }
      }
    });
  }
};

function getPosition(node: HTMLElement): string {
  const siblings = [...(node.parentElement?.children ?? [])];
  return `${siblings.indexOf(node)}:${node.offsetTop}`;
}
