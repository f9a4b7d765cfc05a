/** Each method resolves to `false` if the device cannot do it. */
export interface LinkOpener {
  openUrl(url: string): Promise<boolean>;
  /** @param callUrl - A `tel:` URL. */
  startCall(callUrl: string): Promise<boolean>;
  /** Opens Daystack's page in the system settings. */
  openSettings(): Promise<boolean>;
}
