/** Phones animate off the JavaScript thread; the browser has no such driver. */
export const NATIVE_DRIVER = true;
