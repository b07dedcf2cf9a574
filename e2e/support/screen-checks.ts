import { CRISIS_BUTTON, TAB_BAR_HEIGHT, TOUCH_SIZE } from '@/constants/theme';
import { i18n } from '@/locales/i18n';

/** Waits until nothing is loading and nothing has moved or faded for a few frames. */
export function settle(page) {
  return page.evaluate(async () => {
    const look = () =>
      [...document.querySelectorAll('[style]:not([inert] *)')]
        .map((element) => element.getAttribute('style'))
        .join();
    const isBrief = ({ effect }) => effect.getTiming().iterations === 1;
    let still = 0;
    for (let before, tries = 0; still < 4 && tries < 200; tries++) {
      await new Promise((resolve) => setTimeout(resolve, 50));
      const now = look();
      const isLoading = document.querySelector(
        '[role=progressbar]:not([aria-valuenow], [inert] *)',
      );
      still =
        now === before && !isLoading && !document.getAnimations().some(isBrief) ? still + 1 : 0;
      before = now;
    }
  });
}

/** Controls under the crisis button that cannot be scrolled clear of it, and a sheet's Save. */
function coveredControlFaults(page) {
  return page.evaluate((save) => {
    const button = document.querySelector('[data-testid=crisis-button]');
    const corner = button?.getBoundingClientRect();
    const ancestorsOf = (element) =>
      element ? [element, ...ancestorsOf(element.parentElement)] : [];
    const scrolls = (element) => /auto|scroll/.test(getComputedStyle(element).overflowY);

    function isStuck(control) {
      const { left, right, top, bottom } = control.getBoundingClientRect();
      const scrollers = ancestorsOf(control.parentElement).filter(scrolls);
      const shownTo = Math.min(bottom, ...scrollers.map((s) => s.getBoundingClientRect().bottom));
      if (right <= corner.left || left >= corner.right) return false;
      if (shownTo <= Math.max(top, corner.top) || top >= corner.bottom) return false;
      if (control.ariaLabel === save && control.closest('[role=dialog]')) return true;
      const room = scrollers.map((s) => s.scrollHeight - s.clientHeight - s.scrollTop);
      return bottom - room.reduce((sum, pixels) => sum + pixels, 0) > corner.top + 1;
    }
    const controls =
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]';
    return [...document.querySelectorAll(controls)]
      .filter((control) => corner && control !== button && !control.closest('[inert]'))
      .filter(isStuck)
      .map((control) => `under the crisis button: ${control.ariaLabel}`);
  }, i18n.t('common.save'));
}

/** The button is where it always is, and neither covers a control nor is covered. */
export async function crisisButtonFaults(page) {
  return [...(await placeFaults(page)), ...(await coveredControlFaults(page))];
}

function placeFaults(page) {
  const { width, height } = page.viewportSize();
  const { size, margin } = CRISIS_BUTTON;
  const place = [width - margin - size, height - TAB_BAR_HEIGHT - margin - size, size, size];
  return page.evaluate((wanted) => {
    const button = document.querySelector('[data-testid=crisis-button]');
    if (!button) return ['no crisis button'];
    const { x, y, width, height } = button.getBoundingClientRect();
    const points = [0.2, 0.5, 0.8].flatMap((across) =>
      [0.2, 0.5, 0.8].map((down) => [x + across * width, y + down * height]),
    );
    return [
      [x, y, width, height].map(Math.round).join() !== wanted.join() &&
        `crisis button at ${x}, ${y}`,
      !points.every((point) => button.contains(document.elementFromPoint(...point))) &&
        'crisis button covered',
      button.closest('[inert], [aria-hidden=true]') && 'crisis button out of reach',
    ].filter(Boolean);
  }, place);
}

/** Controls too small for a thumb, and text that runs off the screen with no way to scroll to it. */
export function layoutFaults(page) {
  return page.evaluate((least) => {
    const inFront = (selector) =>
      [...document.querySelectorAll(selector)].filter(
        (element) =>
          !element.closest('[inert]') && element.checkVisibility({ opacityProperty: true }),
      );
    const name = (element) => element.ariaLabel ?? element.textContent.slice(0, 40);
    const scrollsSideways = (element) =>
      element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));

    const small = inFront(
      'button, input, textarea, [role=radio], [role=checkbox], [role=switch], [role=tab]',
    ).filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < least);
    const cutOff = inFront('[dir=auto]').filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(text);
    });
    return [
      ...small.map((control) => `too small: ${name(control)}`),
      ...cutOff.map((text) => `cut off: ${name(text)}`),
    ];
  }, TOUCH_SIZE);
}
