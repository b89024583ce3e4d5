import { LOCALES } from '@meguri/domain/user';
import { chromium } from '@playwright/test';
import config from '../../playwright.config';
import { openCamera, SHOTS_DIR } from './camera';
import { writeReadmePicture } from './readmePicture';
import { samplesIn, seedTestSamples } from './samples';
import { browsing } from './tours/browsing';
import { longest } from './tours/longest';
import { newcomer } from './tours/newcomer';
import { posting } from './tours/posting';
import { trouble } from './tours/trouble';

// Those that add works come last, to keep them out of the READMEs' feed.
const TOURS = { browsing, posting, newcomer, trouble, longest };

export async function takeScreenshots({ only }) {
  await seedTestSamples();
  const browser = await chromium.launch(config.use.launchOptions);
  const faults = [];
  try {
    for (const name of only?.split(',') ?? Object.keys(TOURS)) {
      console.log(`Touring ${name}…`);
      const found = await Promise.all(LOCALES.map(locale => takeTour(browser, name, locale)));
      faults.push(...found.flat());
    }
  } finally {
    await browser.close();
  }
  console.log(`The screenshots are in ${SHOTS_DIR}.`);
  if (faults.length > 0) {
    throw new Error(faults.join('\n'));
  }
  if (!only) {
    await Promise.all(LOCALES.map(writeReadmePicture));
  }
}

/** Gives the faults that it met. */
async function takeTour(browser, name, locale) {
  const camera = await openCamera(browser, name, locale);
  try {
    await TOURS[name](camera, await samplesIn(locale));
    return camera.faults;
  } catch (error) {
    return [...camera.faults, `${locale}/${name} stopped early: ${error.stack}`];
  } finally {
    await camera.page.context().close();
  }
}
