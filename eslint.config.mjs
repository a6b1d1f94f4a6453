import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', '**/*.stories.tsx'];

/** The directories of src/, top layer first. A file imports from its own layer and those below. */
const LAYERS = [
  ['composition', 'navigation'],
  ['features'],
  ['runtime', 'routes'],
  ['components', 'theme'],
  ['api', 'database', 'store'],
  ['services'],
  ['domain'],
  ['utils'],
];

/** The features that each feature may import. A feature without an entry imports none. */
const FEATURE_IMPORTS = {
  access: ['packs'],
  cards: ['packs', 'speech'],
  essentials: ['cards', 'packs', 'scenarios'],
  favourites: ['phrases', 'speech'],
  listening: ['phrases', 'speech'],
  live: ['location', 'packs', 'phrases', 'readiness', 'scenarios', 'speech'],
  onboarding: ['location', 'packs', 'scenarios'],
  phrases: ['cards', 'fillIns', 'packs', 'scenarios', 'speech'],
  practice: ['packs', 'review', 'scenarios'],
  prices: ['listening', 'pads', 'speech'],
  readiness: ['location', 'packs', 'speech'],
  review: ['listening', 'phrases', 'scenarios', 'speech'],
  search: ['phrases', 'practice', 'speech', 'words'],
  settings: ['access', 'cards', 'packs', 'phrases', 'readiness', 'speech', 'widget'],
  show: ['cards', 'pads', 'phrases', 'speech'],
  widget: ['cards', 'packs', 'phrases'],
  words: ['cards', 'phrases', 'speech'],
};

for (const [feature, imports] of Object.entries(FEATURE_IMPORTS)) {
  const mutualImport = imports.find(other => FEATURE_IMPORTS[other]?.includes(feature));
  if (mutualImport)
    throw new Error(`FEATURE_IMPORTS lets "${feature}" and "${mutualImport}" import each other`);
}

const FEATURES = readdirSync(new URL('src/features', import.meta.url));

/** Forbids the files that match `glob` to import from `directories`, and from any stand-in. */
function restrictImports(glob, directories) {
  const patterns = [
    {
      // The generated API types and validators belong to no layer.
      regex: `^(\\.\\./)+(?!api/schema(/|$))(${['App', ...directories].join('|')})(/|$)`,
      caseSensitive: true,
      message: 'See LAYERS and FEATURE_IMPORTS in eslint.config.mjs.',
    },
    {
      regex: '^\\..*/(dev|test|services/device)/',
      message: 'App receives device services and stand-ins through its services prop.',
    },
  ];
  return {
    files: [`src/${glob}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const layerConfigs = LAYERS.flatMap((layer, index) =>
  layer.map(directory =>
    restrictImports(`${directory}/**/*.{ts,tsx}`, LAYERS.slice(0, index).flat()),
  ),
);

const featureConfigs = FEATURES.map(feature => {
  const allowedFeatures = [feature, ...(FEATURE_IMPORTS[feature] ?? [])];
  const forbiddenFeatures = FEATURES.filter(other => !allowedFeatures.includes(other));
  return restrictImports(`features/${feature}/**/*.{ts,tsx}`, [
    ...LAYERS[0],
    'features',
    ...forbiddenFeatures,
  ]);
});

/** The server's modules that know nothing of each other. Publication uses all three. */
const SERVER_MODULES = ['content', 'packs', 'places'];

const serverModuleConfigs = SERVER_MODULES.map(module => {
  const forbiddenModules = [
    ...SERVER_MODULES.filter(other => other !== module),
    'publication',
    'cli',
  ];
  const patterns = [
    {
      regex: `^(\\.\\./)+(${forbiddenModules.join('|')})/`,
      message: 'Share it through server/src/domain, or move the code to publication.',
    },
  ];
  return {
    files: [`server/src/${module}/**/*.ts`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
});

export default defineConfig(
  globalIgnores(['**/dist/', 'android/', 'ios/', 'src/api/schema/', '**/storybook.requires.ts']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { eqeqeq: 'error', 'max-lines': ['error', 400] },
  },
  { files: ['**/*.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  {
    // Hermes lacks these globals. The `lib` of tsconfig.json excludes the methods that it lacks.
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-globals': ['error', 'structuredClone', 'TextDecoder'] },
  },
  restrictImports('*.{ts,tsx}', []),
  {
    files: ['server/src/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
  },
  serverModuleConfigs,
  layerConfigs,
  featureConfigs,
  // The composition root of the device's services also builds the HTTP clients.
  restrictImports('services/device/createDeviceServices.ts', LAYERS.slice(0, 4).flat()),
);
