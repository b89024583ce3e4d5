import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { devServerUrl } from '../../dev/addresses';
import { emptyDatabase, ports } from './backend';

export { expect };

export const test = base.extend({
  baseURL: devServerUrl(ports),

  page: async ({ page }, provide) => {
    await emptyDatabase();
    const crashes = [];
    page.on('pageerror', error => crashes.push(error.stack));
    await provide(page);
    expect(crashes).toEqual([]);
  },

  /** A second person's browser. */
  otherPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

// Screens lower in the stack stay in the page, hidden, so these find only what can be seen.
export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const link = (page, name) => page.getByRole('link', { name, exact: true });
export const field = (page, name) =>
  page.getByLabel(name, { exact: true }).filter({ visible: true });
export const text = (page, shown) => page.getByText(shown).filter({ visible: true });
export const tab = (page, name) => page.getByRole('tab', { name });

export async function fillSignIn(page, { email, password }) {
  await field(page, /^(Email|メールアドレス)$/).fill(email);
  await field(page, /^(Password|パスワード)$/).fill(password);
  await page.keyboard.press('Enter');
}

/** Opens the app at a path and signs in. */
export async function signIn(page, user, path = '/') {
  await page.goto(path);
  await fillSignIn(page, user);
  await expect(field(page, /^(Email|メールアドレス)$/)).toBeHidden();
}

const isBackend = url => Number(url.port) !== ports.app || url.pathname.startsWith('/stand-ins');

/** Cuts off the emulators and media while the app is still served. Gives the way to reconnect. */
export async function cutOff(page, how = 'no network') {
  const held = [];
  const cut = route => (how === 'server silent' ? held.push(route) : route.abort());
  await page.context().route(isBackend, cut);
  return async () => {
    await Promise.allSettled(held.map(route => route.abort()));
    await page.context().unroute(isBackend, cut);
  };
}

/** Skips the 9 seconds that the app gives a silent server. Needs `page.clock.install()` first. */
export const skipDeadline = page => page.clock.fastForward(9_000);

/** Scrolls the list under the middle of the screen. */
export async function scrollBy(page, pixels) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, pixels);
  await page.evaluate(
    () => new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
}

/** Scrolls in steps of so many pixels until the target shows, as further pages load. */
export function scrollTo(target, step) {
  return expect(async () => {
    await scrollBy(target.page(), step);
    await expect(target).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

export async function expectAccessible(page) {
  // The app has no frames, for whose sake axe would open a second page on every call.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await axe.options({ resultTypes: ['violations'] }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}
