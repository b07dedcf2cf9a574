import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Coverable } from '@/components/ui/overlays/coverable';
import { useIsLocked } from '@/hooks/use-lock';

import { LockScreen } from './lock-screen';

/** The app stays mounted behind the lock, unseen and out of reach, so nothing typed is lost. */
export function LockGate({ children }: { children: ReactNode }): ReactElement {
  const isLocked = useIsLocked();
  return (
    <>
      <Coverable covered={isLocked} style={isLocked && styles.unseen}>
        {children}
      </Coverable>
      {isLocked && <LockScreen />}
    </>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
});
