import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');
export const SMALL_PHONE = {width: 320, height: 568};
export const REGULAR_PHONE = {width: 390, height: 844};

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        ['chromium', 'chromium-browser'].map(name =>
          path.join(directory, name),
        ),
      )
      .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

/** Builds the preview into `build/playwright/<name>` and serves it on `port`. */
export function createBaseConfig(name, port) {
  const outputDirectory = `build/playwright/${name}`;
  const viteFlags = `--config dev/vite.config.mts --outDir ../${outputDirectory}/preview --logLevel error`;
  const baseURL = `http://127.0.0.1:${port}`;
  return defineConfig({
    outputDir: path.join(PROJECT_ROOT, outputDirectory, 'results'),
    reporter: 'list',
    fullyParallel: true,
    workers: 2,
    forbidOnly: Boolean(process.env.CI),
    timeout: 240_000,
    expect: {timeout: 30_000},
    use: {
      baseURL,
      viewport: REGULAR_PHONE,
      locale: 'en-US',
      timezoneId: 'America/Chicago',
      actionTimeout: 30_000,
      screenshot: 'only-on-failure',
      launchOptions: {
        executablePath: findChromium(),
        // Without a GPU, software compositing is faster than an emulated GPU.
        args: ['--disable-gpu-compositing'],
      },
    },
    webServer: {
      command: `npx vite build ${viteFlags} && npx vite preview ${viteFlags} --port ${port} --strictPort`,
      cwd: PROJECT_ROOT,
      url: baseURL,
      timeout: 300_000,
    },
  });
}
