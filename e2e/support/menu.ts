import { button } from './app';

/** Picks from the screen's menu. */
export async function fromMenu(page, label) {
  await button(page, 'More actions').click();
  await button(page, label).click();
}
