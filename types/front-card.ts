/**
 * What the widget and the lock-screen activity show, already in the app's language. It is stored
 * outside the app, in places that cannot hold a null: what is missing is empty.
 */
export type FrontCard = {
  title: string;
  headline: string;
  detail: string;
  /** The colour of each fronter who is named. */
  colors: string[];
};
