import { type ReactElement, type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { CloseOverlayContext, createOverlayStack, OverlayStackContext } from '@/hooks/use-overlay';

import { Coverable } from './coverable';

/** Draws the sheets and dialogs that its children open, newest on top. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [stack] = useState(createOverlayStack);
  const overlays = useStore(stack, (state) => state.overlays);
  return (
    <OverlayStackContext value={stack}>
      <Coverable covered={overlays.length > 0}>{children}</Coverable>
      {overlays.map(({ id, content, close }, index) => (
        <Coverable key={id} covered={index < overlays.length - 1}>
          <CloseOverlayContext value={close}>{content}</CloseOverlayContext>
        </Coverable>
      ))}
    </OverlayStackContext>
  );
}
