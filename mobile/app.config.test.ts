import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdirSync, mkdtempSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PRINT_SETTINGS = "JSON.stringify(require('expo/config').getConfig(process.cwd()).exp.extra)";
const XCODE_RELEASE = { CONFIGURATION: 'Release' };

const rootDirectory = mkdtempSync(path.join(tmpdir(), 'daystack-config-'));
const projectDirectory = path.join(rootDirectory, 'mobile');

// A copy of the project keeps the tests away from the developer's own .env file.
beforeAll(() => {
  mkdirSync(projectDirectory);
  symlinkSync(path.join(__dirname, '../node_modules'), path.join(rootDirectory, 'node_modules'));
  for (const fileName of ['app.config.ts', 'app.json', 'package.json']) {
    copyFileSync(path.join(__dirname, fileName), path.join(projectDirectory, fileName));
  }
});

afterAll(() => rmSync(rootDirectory, { recursive: true }));

/** Evaluates app.config.ts as a native build does: in a process of its own, through Expo. */
function loadSettings(envFileLines: string[], variables = {}) {
  writeFileSync(path.join(rootDirectory, '.env'), `${envFileLines.join('\n')}\n`);
  const output = execFileSync(process.execPath, ['--print', PRINT_SETTINGS], {
    cwd: projectDirectory,
    env: variables,
    stdio: 'pipe',
  });
  return JSON.parse(String(output));
}

describe('a release build', () => {
  it('takes the API address and the map token from .env', () => {
    const settings = loadSettings(
      [
        'MAP_STYLE_URL=',
        'API_URL=https://api.example.com/',
        'MAPBOX_ACCESS_TOKEN=pk.1',
        'SECRET_KEY=server-only',
      ],
      { ...XCODE_RELEASE, DAYSTACK_LINK_HOST: 'api.example.com' },
    );

    expect(settings).toEqual({
      appVersion: expect.any(String),
      apiUrl: 'https://api.example.com',
      mapboxAccessToken: 'pk.1',
    });
  });

  it.each([
    ['API_URL=', XCODE_RELEASE],
    ['API_URL=', { NODE_ENV: 'production' }],
    ['API_URL=http://api.example.com', XCODE_RELEASE],
  ])('fails with %s and the variables %j', (line, variables) => {
    expect(() => loadSettings([line], variables)).toThrow('needs an https API_URL');
  });

  it('fails if the link host is not the host of the API', () => {
    const variables = { ...XCODE_RELEASE, DAYSTACK_LINK_HOST: 'api.daystack.example' };

    expect(() => loadSettings(['API_URL=https://api.example.com'], variables)).toThrow(
      'DAYSTACK_LINK_HOST to "api.example.com"',
    );
  });
});

describe('a debug build', () => {
  it("defaults to the development server on this computer's PORT", () => {
    const { apiUrl } = loadSettings(['API_URL=', 'PORT=8123'], { CONFIGURATION: 'Debug' });

    expect(apiUrl).toMatch(/^http:\/\/([\d.]+|localhost):8123$/);
  });
});
