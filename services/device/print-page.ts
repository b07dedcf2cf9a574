import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PrintPage } from './print-page.types';

export const PRINTS_IN_A_DIALOG: boolean = false;

// In points. Android takes its margins from the page's own style, and iOS from here.
const A4 = { width: 595, height: 842 };
const MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

export const printPage: PrintPage = async (html) => {
  const { uri } = await printToFileAsync({ html, ...A4, margins: MARGINS });
  const file = new File(uri);
  try {
    return await file.bytes();
  } finally {
    file.delete();
  }
};
