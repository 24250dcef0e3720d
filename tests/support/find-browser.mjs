import { launchOptions } from '../../scripts/chromium.mjs';

/** Finds or installs the browser once, before the workers start. */
export default function findBrowser() {
  process.env.CHROMIUM_PATH = launchOptions().executablePath;
}
