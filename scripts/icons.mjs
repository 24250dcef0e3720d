// Draws the icon and the splash mark from assets/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { launchOptions } from './chromium.mjs';

const mark = readFileSync('assets/mark.svg', 'utf8');
const browser = await chromium.launch(launchOptions());
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });

await page.setContent(`<body style="margin:0;overflow:hidden">${mark}`);
await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
await page.addStyleTag({ content: 'body{background:#53c46c}svg{scale:1.4}' });
await page.screenshot({ path: 'assets/icon.png' });
await browser.close();
