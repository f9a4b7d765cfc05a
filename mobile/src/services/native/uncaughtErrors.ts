export function subscribeToUncaughtErrors(listener: (error: unknown) => Promise<void>): () => void {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  // The default handler ends the process after a fatal error, so it waits for `listener`.
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void listener(error).finally(() => defaultHandler(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}
