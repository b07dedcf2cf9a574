import type { ReactElement } from 'react';

import type { PageViewProps } from './page-view.types';

const FILLING = { flex: 1, width: '100%', border: 0 };

export function PageView({ html, label }: PageViewProps): ReactElement {
  return <iframe title={label} srcDoc={html} style={FILLING} />;
}
