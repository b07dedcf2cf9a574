import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';
import { WebView } from 'react-native-webview';

import type { PageViewProps } from './page-view.types';

/** Shows a page of the app's own, which can be pinched to zoom. It runs no script and stores nothing. */
export function PageView({ html, label }: PageViewProps): ReactElement {
  return (
    <WebView
      aria-label={label}
      source={{ html }}
      javaScriptEnabled={false}
      incognito
      dataDetectorTypes="none"
      textZoom={Math.round(PixelRatio.getFontScale() * 100)}
    />
  );
}
