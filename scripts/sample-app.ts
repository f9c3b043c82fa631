import { type Browser, chromium } from '@playwright/test';

import { standInAt, startStandIn } from '../e2e/support/stand-in';
import { findBrowser } from './find-browser';

export interface SampleApp {
  browser: Browser;
  standIn: ReturnType<typeof standInAt>;
}

/** Runs `work` with a browser, and the web build on a stand-in that holds the sample data. */
export async function withSampleApp(
  work: (app: SampleApp) => Promise<void>,
): Promise<void> {
  const server = await startStandIn();
  try {
    await using browser = await chromium.launch({
      executablePath: findBrowser(),
    });
    const standIn = standInAt(server.url);
    await standIn.reset({ sample: true });
    await work({ browser, standIn });
  } finally {
    server.stop();
  }
}
