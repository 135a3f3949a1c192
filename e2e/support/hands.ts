import { expect } from '@playwright/test';

/** How a person works the app: `press` a control, or `type` into a field. */
export const FINGERS = {
  press: control => control.click(),
  type: (input, words) => input.fill(words),
};

const MOST_TAB_STOPS = 120;

async function tabTo(control) {
  await expect(control).toBeVisible();
  const { keyboard } = control.page();
  for (let stops = 0; stops < MOST_TAB_STOPS; stops++) {
    if (await control.evaluate(element => element === document.activeElement)) return keyboard;
    await keyboard.press('Tab');
  }
  throw new Error(`The Tab key never reaches ${control}.`);
}

export const KEYBOARD = {
  press: async control => (await tabTo(control)).press('Enter'),
  type: async (input, words) => (await tabTo(input)).insertText(words),
};
