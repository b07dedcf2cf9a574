import { type FrontDisplay, NO_FRONT_DISPLAY } from './front-display.types';

/** A browser has neither widget nor lock screen. Each phone has a file of its own. */
export const frontDisplay: FrontDisplay = NO_FRONT_DISPLAY;
