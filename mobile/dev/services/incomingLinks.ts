/** `?link=<url>` launches the preview with a link, and `#link=<url>` sends one while it runs. */
export function subscribeToLinks(listener: (url: string) => void): () => void {
  function emitLink(parameters: string): void {
    const url = new URLSearchParams(parameters).get('link');
    if (url) {
      listener(url);
    }
  }

  const emitHashLink = (): void => emitLink(location.hash.slice(1));
  queueMicrotask(() => emitLink(location.search));
  addEventListener('hashchange', emitHashLink);
  return () => removeEventListener('hashchange', emitHashLink);
}
