// Reads and scrolls the log list in Chromium. Rows are recycled, so their order in the page says nothing.

const ROWS = '[role=button][aria-label*=" UTC"]'

/** Scrolls by so many pixels, and resolves to the callsigns then on screen, from the top down. */
export function scrollLog (page, pixels = 0) {
  // This runs in the page, so it avoids await and array patterns, which jest would rewrite with helpers that the page lacks.
  return page.evaluate(({ selector, by }) => {
    let list = document.querySelector(selector)
    while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement
    list.scrollTop += by

    const nextFrame = () => new Promise(requestAnimationFrame)
    return nextFrame().then(nextFrame).then(() => {
      const { top, bottom } = list.getBoundingClientRect()
      return Array.from(list.querySelectorAll(selector), row => ({ call: row.ariaLabel.split(',')[0], y: row.getBoundingClientRect().top }))
        .filter(({ y }) => y >= top && y < bottom)
        .sort((one, other) => one.y - other.y)
        .map(({ call }) => call)
    })
  }, { selector: ROWS, by: pixels })
}

export const logRow = (page, call = '') => page.locator(call ? `${ROWS}[aria-label^="${call},"]` : ROWS).first()
