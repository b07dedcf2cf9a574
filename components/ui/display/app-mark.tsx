import type { ReactElement } from 'react';
import { Image } from 'expo-image';

export function AppMark({ size = 72 }: { size?: number }): ReactElement {
  return (
    <Image
      source={require('@/assets/images/splash.png')}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
