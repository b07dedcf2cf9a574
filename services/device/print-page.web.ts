import type { PrintPage } from './print-page.types';

export const PRINTS_IN_A_DIALOG = true;

/** A browser makes a PDF only through its print dialog. Expo's module would print the app itself. */
export const printPage: PrintPage = async (html) => {
  const frame = document.createElement('iframe');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  // Some browsers return from `print` while their dialog still needs the page.
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
  return null;
};
