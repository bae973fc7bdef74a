import {defineConfig} from '@playwright/test';
import {createBaseConfig} from './e2e/support/baseConfig';

export default defineConfig(createBaseConfig('e2e', 5183), {
  testDir: 'e2e',
  testIgnore: '**/e2e/screenshots/**',
});
