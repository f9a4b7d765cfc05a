export function subscribeToUncaughtErrors(listener: (error: unknown) => Promise<void>): () => void {
  const handleError = (event: ErrorEvent): Promise<void> => listener(event.error ?? event.message);
  window.addEventListener('error', handleError);
  return () => window.removeEventListener('error', handleError);
}
