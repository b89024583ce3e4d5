import { devServerUrl } from '../../dev/addresses';
import { inOneLanguage } from '../../frontend/src/shared/i18n/phrases';
import { strings } from '../../frontend/src/shared/i18n/strings';
import { ports } from '../support/backend';
import { button, expect, expectAccessible, field, text } from '../support/browser';
import { countInView, findOverflow, untilStill } from './inspect';

export const SHOTS_DIR = 'dist/screenshots';

export const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

export const shotFile = (locale, { width }, name) => `${SHOTS_DIR}/${locale}/${width}/${name}.png`;

/** One person's browser, with the app's texts in their language as `words`. */
export async function openCamera(browser, tour, locale) {
  const context = await browser.newContext({
    baseURL: devServerUrl(ports),
    viewport: PHONE,
    hasTouch: true,
    reducedMotion: 'reduce',
    locale,
  });
  const page = await context.newPage();
  const words = inOneLanguage(strings, locale);
  const faults = [];
  page.on('pageerror', error => faults.push(`${locale}/${tour} crashed: ${error.stack}`));

  const images = new Set();
  page.on('request', request => request.resourceType() === 'image' && images.add(request));
  page.on('requestfinished', request => images.delete(request));
  page.on('requestfailed', request => images.delete(request));

  const untilLoaded = () =>
    expect(async () => {
      await untilStill(page);
      expect(images.size + (await countInView(field(page, words.common.loading)))).toBe(0);
    }).toPass({ intervals: [0], timeout: 30_000 });

  /** Checks and saves what is on screen, at each size. `showing` is scrolled into view. */
  async function shoot(scene, { showing, isLoading = false } = {}) {
    for (const size of [TABLET, SMALL_PHONE, PHONE]) {
      const path = shotFile(locale, size, `${tour}-${scene}`);
      await page.setViewportSize(size);
      await (isLoading ? untilStill(page) : untilLoaded());
      await showing?.evaluate(element => element.scrollIntoView({ block: 'center' }));
      await page.screenshot({ path });
      faults.push(...(await findOverflow(page)).map(what => `${path}: “${what}” does not fit`));
    }
    await expect(text(page, words.common.crashed)).toBeHidden();
    await expectAccessible(page).catch(error =>
      faults.push(`${locale}/${tour}-${scene}: ${error.message}`),
    );
  }

  /** Follows a link within the running app, which is far quicker than loading it again. */
  async function go(path) {
    await page.evaluate(to => {
      window.history.pushState(null, '', to);
      window.dispatchEvent(new window.PopStateEvent('popstate'));
    }, path);
    await untilStill(page);
  }

  /** Shoots each of `{ scene: path }`. */
  async function visit(screens) {
    for (const [scene, path] of Object.entries(screens)) {
      await go(path);
      await shoot(scene);
    }
  }

  // An open dialog comes last in the page.
  const press = name => button(page, name).last().click();
  const choose = name => page.getByRole('radio', { name }).click();

  /** Shoots the dialog that these buttons lead to, and closes it. */
  async function shootDialog(scene, ...buttons) {
    for (const name of buttons) {
      await press(name);
    }
    await shoot(scene);
    await page.keyboard.press('Escape');
  }

  return { page, locale, words, faults, go, visit, press, choose, shoot, shootDialog };
}

/** Matches a text of the app whatever fills its `{{blanks}}`. */
export const anyOf = phrase => new RegExp(phrase.replace(/\(?{{.*?}}\)?/g, '.+'));
