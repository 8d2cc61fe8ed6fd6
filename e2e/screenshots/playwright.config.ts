import {defineConfig} from '@playwright/test';
import baseConfig from '../playwright.config';

export default defineConfig(baseConfig, {
  testMatch: '*.screens.ts',
  outputDir: '../../artifacts/e2e',
  timeout: 300_000,
  globalTeardown: './support/writeContactSheets.ts',
  projects: ['en', 'ta'].map(language => ({name: language, use: {language}})),
});
