import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'mobile/{test,e2e,screenshots}/**'];

const developmentCode = {
  regex: '^\\..*/(dev|test|e2e)(/|$)',
  message: 'The release must work without dev/, test/ and e2e/.',
};

const nativeLibraries = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@maplibre/maplibre-react-native',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'expo-secure-store',
    'react-native-geolocation-service',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-pdf',
    'react-native-permissions',
    'react-native-share',
    '**/services/native/**',
  ],
  message: 'Use the interface in AppServices; only services/native/ imports this.',
};

const barrels = {
  regex: '^(lucide-react-native|date-fns|@expo-google-fonts/[^/]+)$',
  allowTypeImports: true,
  message: 'Import by subpath: the package root adds megabytes to the bundle.',
};

const react = {
  regex: '^(react|react-native|expo)($|[-/])',
  allowTypeImports: true,
  message: 'This layer is plain TypeScript.',
};

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

/** Forbids files in `directory` to import from `higherLayers` or from `extraPatterns`. */
function restrictLayer(directory, higherLayers, extraPatterns = []) {
  const layers = {
    regex: `^(\\.\\./)+(${higherLayers.join('|')})(/|$)`,
    message: `${directory}/ must not import a higher layer; see docs/architecture.md.`,
  };
  return restrictImports(`mobile/src/${directory}/**`, [layers, ...extraPatterns]);
}

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [developmentCode, barrels, ...patterns] }],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
    },
  };
}

export default defineConfig(
  globalIgnores([
    'backend/',
    'mobile/{android,ios}/',
    'mobile/src/api/schema.d.ts',
    '**/{dist,generated,.expo,playwright-report}/',
  ]),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks, 'simple-import-sort': simpleImportSort },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'simple-import-sort/imports': 'error',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|ttf|png|pbf|mvt)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{benchmarks,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports('mobile/src/**', [nativeLibraries]),
  restrictLayer('{components,hooks}', ['screens'], [nativeLibraries]),
  restrictLayer('{sync,export}', UI_LAYERS, [nativeLibraries]),
  restrictLayer('{store,api}', [...UI_LAYERS, 'sync', 'export'], [nativeLibraries, react]),
  restrictLayer('services/native', ['screens', 'navigation', 'sync', 'store']),
  restrictLayer(
    '{domain,geocoding}',
    [...UI_LAYERS, 'sync', 'export', 'store', 'api', 'services'],
    [nativeLibraries, react],
  ),
);
