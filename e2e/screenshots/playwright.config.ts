import {defineConfig} from '@playwright/test';
import {
  createBaseConfig,
  REGULAR_PHONE,
  SMALL_PHONE,
} from '../support/baseConfig';

// The theme does not affect layout, so the text variants use one theme.
const projects = [SMALL_PHONE, REGULAR_PHONE].flatMap(viewport => {
  const size = `${viewport.width}x${viewport.height}`;
  return [
    {name: size, use: {viewport}},
    {
      name: `${size}-long-text`,
      grep: /@customer-text/,
      use: {viewport},
      metadata: {previewOptions: {scenario: 'longText'}, themes: ['light']},
    },
    {
      name: `${size}-large-text`,
      use: {viewport},
      metadata: {previewOptions: {fontScale: '1.6'}, themes: ['light']},
    },
  ];
});

export default defineConfig(createBaseConfig('screenshots', 5184), {projects});
