import type { ReactElement } from 'react';

import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { ScrollContent } from './scroll-content';

/** A screen of cards that scroll together. For a long list, put a `List` in a `ScreenFrame`. */
export function Screen({ children, ...frame }: ScreenFrameProps): ReactElement {
  return (
    <ScreenFrame {...frame}>
      <ScrollContent>{children}</ScrollContent>
    </ScreenFrame>
  );
}
