import { expect, scrollBy, text } from './browser';

/** The titles of the mounted cards in reading order. The list recycles its cells, so DOM order says nothing. */
export function cardTitles(page) {
  return page
    .getByTestId('work-card')
    .getByRole('link')
    .evaluateAll(cards =>
      cards
        .map(card => ({ title: card.ariaLabel, box: card.getBoundingClientRect() }))
        .sort((a, b) => Math.round(a.box.top - b.box.top) || a.box.left - b.box.left)
        .map(card => card.title),
    );
}

/** Scrolls a feed to its end. Gives every card's title by its place, so that a repeat shows. */
export async function scrollThroughFeed(page) {
  const titlesByPlace = new Map();
  await expect(async () => {
    await scrollBy(page, 500);
    const isAtEnd = await text(page, 'You have come full circle.').evaluateAll(ends =>
      ends.some(end => end.getBoundingClientRect().bottom < window.innerHeight),
    );
    const cards = await page
      .getByTestId('work-card')
      .getByRole('link')
      .evaluateAll(links =>
        links.map(card => {
          let top = 0;
          for (let node = card; node; node = node.offsetParent) {
            top += node.offsetTop;
          }
          const row = Math.round(top / (card.offsetHeight + 12));
          return [row * 10_000 + Math.round(card.getBoundingClientRect().left), card.ariaLabel];
        }),
      );
    cards.forEach(([place, title]) => titlesByPlace.set(place, title));
    expect(isAtEnd).toBe(true);
  }).toPass({ intervals: [50], timeout: 45_000 });
  return [...titlesByPlace].sort(([a], [b]) => a - b).map(([, title]) => title);
}
