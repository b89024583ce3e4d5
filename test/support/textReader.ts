import { expect, scrollBy } from './browser';
import { pointAt, tap } from './gestures';

export const reader = page => page.getByTestId('text-reader');

/** The mounted rows or columns in reading order, without their ruby. */
export function mountedLines(page) {
  return reader(page)
    .getByTestId('line')
    .evaluateAll(lines =>
      lines
        .map(line => {
          const bare = line.cloneNode(true);
          bare.querySelectorAll('[data-testid=ruby]').forEach(ruby => ruby.remove());
          const { top, bottom, left } = line.getBoundingClientRect();
          let scrolled = 0;
          for (let parent = line; parent; parent = parent.parentElement) {
            scrolled += parent.scrollTop;
          }
          return {
            text: bare.textContent.replaceAll('\n', '').replaceAll('⋯', '…'),
            top,
            bottom,
            left,
            listTop: Math.round(top + scrolled),
            isShown:
              !line.closest('[role=article]')?.closest('[aria-hidden=true]') &&
              line.checkVisibility({ opacityProperty: true }) &&
              bottom > 0 &&
              top < window.innerHeight,
          };
        })
        .sort((a, b) => b.left - a.left || a.top - b.top),
    );
}

export async function shownLines(page) {
  return (await mountedLines(page)).filter(line => line.isShown);
}

export async function shownText(page) {
  return (await shownLines(page)).map(line => line.text).join('');
}

/** The box of a text as it is drawn, where its characters may stand one below the other. */
export function boxOf(within, wanted) {
  return within.evaluate((root, characters) => {
    const pattern = new RegExp([...characters].join('\n?'));
    const texts = document.createTreeWalker(root, window.NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const match = pattern.exec(texts.currentNode.data);
      if (match) {
        const range = document.createRange();
        range.setStart(texts.currentNode, match.index);
        range.setEnd(texts.currentNode, match.index + match[0].length);
        const { left, top, width, height } = range.getBoundingClientRect();
        return { x: left + width / 2, y: top + height / 2, width, height };
      }
    }
    throw new Error(`${characters} is not drawn.`);
  }, wanted);
}

const isAtEnd = page =>
  page
    .getByRole('heading', { name: /^(The end|To be continued)$/ })
    .evaluateAll(ends => ends.some(end => end.getBoundingClientRect().top < window.innerHeight));

/** Scrolls horizontal text to its end. Gives every row that came by. */
export async function scrollThroughText(page) {
  const rows = new Map();
  await expect.poll(() => shownText(page)).not.toBe('');
  for (let isDone = false; !isDone;) {
    isDone = await isAtEnd(page);
    const shown = await shownLines(page);
    shown.forEach(row => rows.set(row.listTop, row.text));
    await scrollBy(page, shown.at(-2)?.top ?? 0);
  }
  return [...rows].sort(([a], [b]) => a - b).map(([, row]) => row);
}

/** Taps vertical text to its end. Gives every column that came by. */
export async function turnThroughText(page) {
  const columns = [];
  await expect.poll(() => shownText(page)).not.toBe('');
  while (!(await isAtEnd(page))) {
    const shown = (await shownLines(page)).map(column => column.text);
    columns.push(...shown);
    await tap(page, pointAt(page, 0.15));
    await expect.poll(() => shownText(page), { intervals: [10] }).not.toBe(shown.join(''));
  }
  return columns;
}

/** Collects the ids of the chunks that a page asks Firestore for, and `current` for an outline. */
export function watchContentReads(page) {
  const reads = new Set();
  page.on('request', request => {
    const asked = (request.postData() ?? '').replaceAll('%2F', '/');
    for (const [, id] of asked.matchAll(/works\/\w+\/(?:text|outline)\/([\w-]+)/g)) {
      reads.add(id);
    }
  });
  return reads;
}
