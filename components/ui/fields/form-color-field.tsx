import type { ReactElement } from 'react';
import { type Control, Controller, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { ColorField } from './color-field';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

/** A colour field bound to a form. */
export function FormColorField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  return (
    <Controller
      {...props}
      render={({ field, fieldState }) => (
        <ColorField
          ref={field.ref}
          value={field.value}
          onChange={field.onChange}
          error={fieldState.error?.message}
        />
      )}
    />
  );
}
