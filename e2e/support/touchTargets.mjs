const MIN_TOUCH_TARGET_POINTS = 44;
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
const CONTROL_SELECTOR = ['button', 'input', 'textarea']
  .concat(CONTROL_ROLES.map(role => `[role="${role}"]`))
  .join();
const EXEMPT_SELECTOR =
  '[aria-disabled="true"], [aria-hidden="true"], :disabled, .collapsed-panel, .system-ui';

// Runs in the page. The offset size ignores transforms, such as that of a pressed control.
function describeSmallControls(controls, { exemptSelector, minSize }) {
  return controls
    .filter(control => control.checkVisibility() && !control.closest(exemptSelector))
    .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
    .map(({ ariaLabel, textContent, offsetWidth, offsetHeight }) => {
      return `${ariaLabel ?? textContent}: ${offsetWidth}×${offsetHeight}`;
    });
}

/** Lists the app's enabled controls under 44 points wide or high. `hitSlop` is not counted. */
export function findSmallTouchTargets(page) {
  return page.locator('#root').locator(CONTROL_SELECTOR).evaluateAll(describeSmallControls, {
    exemptSelector: EXEMPT_SELECTOR,
    minSize: MIN_TOUCH_TARGET_POINTS,
  });
}
