import type { ReactElement } from 'react';

import { Row, type RowProps } from './row';
import { Icon } from '../display/icon';

type Props = Pick<RowProps, 'label' | 'detail' | 'icon' | 'leading' | 'value' | 'disabled'> & {
  selected: boolean;
  /** One of several that can be chosen together. */
  multiple?: boolean;
  onPress: () => void;
};

export function ChoiceRow({ selected, multiple, ...row }: Props): ReactElement {
  const [on, off] = multiple
    ? (['checkbox', 'square-outline'] as const)
    : (['checkmark-circle', 'ellipse-outline'] as const);
  return (
    <Row
      {...row}
      role={multiple ? 'checkbox' : 'radio'}
      aria-checked={selected}
      trailing={<Icon name={selected ? on : off} size={24} />}
    />
  );
}
