const STILL_FRAMES = 6;

/** Waits until the page has stopped changing. */
export function untilStill(page) {
  return page.evaluate(async frames => {
    let still = 0;
    const changes = new window.MutationObserver(() => (still = 0));
    changes.observe(document.body, { subtree: true, childList: true, attributes: true });
    for (; still < frames; still += 1) {
      await new Promise(requestAnimationFrame);
    }
    changes.disconnect();
  }, STILL_FRAMES);
}

export function countInView(locator) {
  return locator.evaluateAll(
    elements =>
      elements.filter(each => each.getBoundingClientRect().top < window.innerHeight).length,
  );
}

/** The texts and controls that cross the screen's side or spill out of their box, and cut tab labels. */
export function findOverflow(page) {
  return page
    .locator('div[dir], h1, button, input, textarea, [role=link]')
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements
        .filter(element => {
          for (let parent = element; parent; parent = parent.parentElement) {
            const scrollsSideways = /auto|scroll/.test(window.getComputedStyle(parent).overflowX);
            if (parent.ariaHidden === 'true' || (scrollsSideways && parent !== element)) {
              return false;
            }
          }
          const { left, right } = element.getBoundingClientRect();
          const mayBeCut =
            window.getComputedStyle(element).overflowX !== 'visible' &&
            !element.closest('[role=tab]');
          const spills =
            element.childElementCount === 0 && element.scrollWidth > element.clientWidth + 1;
          return left < -1 || right > window.innerWidth + 1 || (spills && !mayBeCut);
        })
        .map(element => (element.ariaLabel ?? element.textContent).slice(0, 40)),
    );
}
