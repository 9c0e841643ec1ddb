// What is wrong with the screen on show: axe's grave findings, nameless controls, and anything cut off at a side.

import { readFileSync } from 'node:fs'

/** Resolves to a line for each fault. The page must have been opened with `bypassCSP`, which lets axe in. */
export async function faultsOn (page) {
  if (!await page.evaluate('Boolean(window.axe)')) await page.addScriptTag({ content: readFileSync('node_modules/axe-core/axe.min.js', 'utf8') })
  return [...await page.evaluate(graveFindings), ...await page.evaluate(namelessControls), ...await page.evaluate(sidewaysOverflows)]
}

// These run in the page, so they avoid await and spreading, which jest would rewrite with helpers that the page lacks.

function graveFindings () {
  // A list row is spoken as a summary, which must hold one of its visible parts. axe wants them all, in order, flags included.
  function isSummarisedRow (selector) {
    const row = document.querySelector(selector)
    const parts = Array.from(row.querySelectorAll('[dir=auto]'), part => part.textContent).filter(text => /\w/.test(text))
    return parts.length > 1 && parts.some(text => row.ariaLabel.includes(text))
  }

  return window.axe.run({ resultTypes: ['violations'] }).then(({ violations }) => violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes
      .filter(({ target }) => id !== 'label-content-name-mismatch' || !isSummarisedRow(target[0]))
      .map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`)))
}

/** An icon is a character of a private-use font, which axe takes for a name. */
function namelessControls () {
  const controls = document.querySelectorAll('button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=slider], [role=link]')
  return Array.from(controls)
    .filter(control => control.checkVisibility({ visibilityProperty: true }) && !control.closest('[aria-hidden=true]'))
    .filter(control => !/[\w/]/.test(control.ariaLabel ?? control.textContent))
    .map(control => `no spoken name: ${control.outerHTML.slice(0, 160)}`)
}

/** Only what the operator can scroll sideways may lie beyond the page. A drawing crops itself. */
function sidewaysOverflows () {
  const scrollsSideways = element => element && (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement))
  return Array.from(document.querySelectorAll('#app :is([dir=auto], input, textarea, button, svg, img, [role=button])'))
    .filter(element => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) && !element.parentElement.closest('[aria-hidden=true]'))
    .filter(element => {
      const { left, right } = element.getBoundingClientRect()
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element.parentElement)
    })
    .map(element => `overflows sideways: ${element.ariaLabel ?? element.textContent}`)
}
