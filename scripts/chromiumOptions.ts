import type { LaunchOptions } from '@playwright/test';
import { findChromium } from '@/cli/desktop/findChromium';

/** Playwright drives the installed Chromium, and downloads none of its own. */
export function getChromiumOptions(): LaunchOptions {
  return { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] };
}
