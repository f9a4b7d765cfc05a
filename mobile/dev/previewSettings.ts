/** Reads an override that a browser test has put in localStorage under `preview:<name>`. */
export function readPreviewSetting(name: string, defaultValue: string): string {
  return localStorage.getItem(`preview:${name}`) ?? defaultValue;
}
