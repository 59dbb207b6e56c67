import type { Page } from 'playwright-core';

const MIN_TARGET_SIZE = 48;
const NATIVE_CONTROLS = 'a[href], button, input, select, summary, textarea';
const CONTROL_ROLES = [
  'button',
  'checkbox',
  'link',
  'radio',
  'slider',
  'switch',
  'tab',
];
const CONTROLS_WITH_ROLE = [
  NATIVE_CONTROLS,
  ...CONTROL_ROLES.map((role) => `[role=${role}]`),
].join();
/** A region takes the focus only so that the keyboard can scroll it. */
const FOCUSABLE_CONTROLS = '[tabindex="0"]:not([role=region])';

interface Control {
  label: string;
  hasRole: boolean;
  /** WCAG exempts a link inside a sentence from the target size. */
  isInline: boolean;
  width: number;
  height: number;
}

function listControls(page: Page): Promise<Control[]> {
  return page
    .locator(`${CONTROLS_WITH_ROLE}, ${FOCUSABLE_CONTROLS}`)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLInputElement[], roleSelector) =>
        elements
          .filter((element) => !element.closest('[aria-hidden=true], [inert]'))
          .map((element) => {
            const target = element.closest('label') ?? element;
            return {
              label:
                element.ariaLabel ??
                element.labels?.[0]?.innerText ??
                element.innerText,
              hasRole: element.matches(roleSelector),
              isInline: getComputedStyle(target).display === 'inline',
              width: target.offsetWidth,
              height: target.offsetHeight,
            };
          }),
      CONTROLS_WITH_ROLE,
    );
}

/** Describes each visible control that lacks a word label, a role or a 48 pt target. */
export async function findControlDefects(page: Page): Promise<string[]> {
  const defects = new Set<string>();
  for (const control of await listControls(page)) {
    const { label, width, height } = control;
    if (!/\p{L}/u.test(label)) {
      defects.add(`the ${width} x ${height} control "${label}" has no words`);
    }
    if (!control.hasRole) {
      defects.add(`"${label}" has no control role`);
    }
    if (!control.isInline && Math.min(width, height) < MIN_TARGET_SIZE) {
      defects.add(`"${label}" measures ${width} x ${height}`);
    }
  }
  return [...defects];
}
