import type {BrowserContextOptions, LaunchOptions} from '@playwright/test';

import {findBrowser} from '../../scripts/ensureBrowser.js';

export const CHROMIUM: LaunchOptions = {
  executablePath: findBrowser(),
  args: [
    '--disable-quic',
    '--no-first-run',
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    // WebGL on a machine with no graphics card.
    '--enable-unsafe-swiftshader',
  ],
};

export const PHONE = {
  viewport: {width: 390, height: 844},
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;
