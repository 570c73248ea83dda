import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { Browser } from '@playwright/test';
import sharp from 'sharp';

import { getScreens } from '@/tests/e2e/screens';
import { closeScreen, openScreen } from '@/tests/e2e/screens/open-screen';

import { startVisit } from './capture-screens';
import { type Capture, drawContactSheet } from './contact-sheet';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../docs/images');

const images = [
  {
    fileName: 'professional.png',
    accountName: 'nurse',
    captions: { feed: 'Offers', offer: 'An offer', 'schedule-month': 'Schedule', nearby: 'Nearby' },
  },
  {
    fileName: 'manager.png',
    accountName: 'manager',
    captions: {
      offers: 'Offers',
      'new-offer-recent': 'New offer',
      applicants: 'Applicants',
      hours: 'Hours',
    },
  },
] as const;

export async function writeReadmeImages(browser: Browser): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  for (const { fileName, accountName, captions } of images) {
    const visit = await startVisit(browser, accountName, 'en');
    const captures: Capture[] = [];
    for (const [screenName, caption] of Object.entries(captions)) {
      const screen = getScreens(accountName).find(({ name }) => name === screenName);
      if (!screen) throw new Error(`Account ${accountName} has no screen named ${screenName}`);
      await openScreen(visit, screen);
      captures.push({ caption, image: await visit.page.screenshot() });
      await closeScreen(visit, screen);
    }
    await sharp(await drawContactSheet([captures]))
      .png({ palette: true, dither: 0 })
      .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}
