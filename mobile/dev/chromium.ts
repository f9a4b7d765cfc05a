import { execFileSync } from 'node:child_process';

function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium']).toString().trim();
}

/** Playwright options for the installed Chromium, with software WebGL for the preview's maps. */
export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: ['--disable-quic', '--enable-unsafe-swiftshader', '--font-render-hinting=none'],
};
