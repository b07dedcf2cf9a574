import { Image } from 'expo-image';
import type { ReactElement } from 'react';

export function AppMark({ size = 72 }: { size?: number }): ReactElement {
  return (
    <Image
      source={require('@/assets/images/splash.png')}
      accessibilityLabel=""
      style={{ width: size, height: size }}
    />
  );
}
