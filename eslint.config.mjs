import {readdirSync} from 'node:fs';
import js from '@eslint/js';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Ordered from top to bottom; a layer imports only the layers after it. */
const LAYERS = ['app', 'features', 'store', 'services', 'entities', 'shared'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `src/${upperLayer}`),
  message: `Imports go down only: ${LAYERS.join(' > ')}.`,
}));

const featureZones = readdirSync(new URL('src/features', import.meta.url)).map(
  feature => ({
    target: `src/features/${feature}`,
    from: 'src/features',
    except: [feature],
    message: 'A feature navigates to another feature; it does not import it.',
  }),
);

const toolingZone = {target: 'src', from: ['bench', 'dev', 'e2e', 'test']};

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Adds 2.3 MB of bytecode. Import lucide-react-native/icons/<name>.',
};

const DEVICE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sayem314/*',
    'react-native-haptic-feedback',
    'react-native-maps',
  ],
  message: 'Only src/services/native imports a device library.',
};

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-restricted-paths': [
        'error',
        {zones: [...layerZones, ...featureZones, toolingZone]},
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [ICON_BARREL],
          patterns: [DEVICE_LIBRARIES, {group: ['@test/*']}],
        },
      ],
    },
  },
  {
    files: ['src/services/native/**'],
    rules: {'no-restricted-imports': ['error', {paths: [ICON_BARREL]}]},
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: {ecmaFeatures: {jsx: true}},
    },
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
