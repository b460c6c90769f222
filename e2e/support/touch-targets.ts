import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = ['button', 'link', 'radio', 'checkbox', 'switch', 'tab', 'slider'];
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
  'a[href], button, input, textarea',
  // A Pressable without a role.
  '[tabindex="0"]',
].join(', ');
/**
 * A report pin is part of its curb's target: the map opens the nearest curb for a tap up to 44 dp
 * away, and a larger pin would cover the opposite curb. reports.spec.ts tests both.
 */
const REPORT_PIN_SELECTOR = '[aria-label^="Report: "]';

/**
 * Describes each rendered control whose box is under 44 dp in either dimension. The browser ignores
 * `hitSlop`, so only the layout size counts.
 */
export function listSmallTouchTargets(page: Page): Promise<string[]> {
  return page.locator(`:is(${CONTROL_SELECTOR}):not(${REPORT_PIN_SELECTOR})`).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter((control) => control.checkVisibility({ visibilityProperty: true }))
        .filter((control) => getComputedStyle(control).pointerEvents !== 'none')
        .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && offsetHeight > 0)
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(({ ariaLabel, innerText, tagName, offsetWidth, offsetHeight }) => {
          return `${ariaLabel || innerText || tagName}: ${offsetWidth}×${offsetHeight}`;
        }),
    MIN_TARGET_SIZE,
  );
}
