import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { SPACE, TOUCH_SIZE } from '@/constants/theme';
import { useTheme } from '@/hooks/use-theme';
import { withOpacity } from '@/utils/color';
import { textLength } from '@/utils/text';

import { Field, type FieldProps } from './field';
import { GROWS_WITH_TEXT } from './grows-with-text';
import { useFieldBox } from './use-field-box';
import { AppText } from '../display/app-text';
import { Icon, type IconName } from '../display/icon';
import { InSheetContext } from '../overlays/in-sheet';
import { SheetInput } from '../overlays/sheet-input';

// The counter appears once this much of the limit is used.
const NEAR_LIMIT = 0.8;

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'maxLength' | 'value' | 'onChangeText'> & {
    value: string;
    onChangeText: (text: string) => void;
    /** Shows a counter near the limit. Typing is never cut off: saving says what is too long. */
    max?: number;
    /** The least height of a multiline field, in lines. */
    lines?: number;
    /** The height at which it stops growing and scrolls instead. */
    maxLines?: number;
    icon?: IconName;
    /** An icon button inside the field's right edge. */
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  };

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  max,
  lines = 4,
  maxLines,
  icon,
  trailing,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, font, isDark } = useTheme();
  const box = useFieldBox(Boolean(error));
  const Input = useContext(InSheetContext)
    ? (SheetInput as unknown as typeof TextInput)
    : TextInput;
  const length = max ? textLength(input.value) : 0;
  const type = font(16, '400');
  // Android paints a selection in exactly the colour given.
  const tint = withOpacity(colors.primary, 0.3);
  const heightOf = (count: number): number => count * (type.lineHeight ?? 0) + 2 * SPACE.md + 4;

  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={styles.frame}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          selectionColor={Platform.select({ android: tint, default: colors.primary })}
          cursorColor={colors.primary}
          selectionHandleColor={colors.primary}
          allowFontScaling={false}
          // iOS follows the cursor with the page only if the field has no scrolling of its own.
          scrollEnabled={!input.multiline || maxLines !== undefined}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          autoComplete="off"
          style={[
            box,
            type,
            { color: colors.text },
            input.multiline && [
              styles.multiline,
              GROWS_WITH_TEXT,
              { minHeight: heightOf(lines), maxHeight: maxLines && heightOf(maxLines) },
            ],
            icon && { paddingLeft: TOUCH_SIZE - SPACE.xs },
            Boolean(trailing) && { paddingRight: TOUCH_SIZE + SPACE.xs },
            style,
          ]}
          {...input}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} tone="muted" />
          </View>
        )}
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      {max !== undefined && length >= max * NEAR_LIMIT && (
        <AppText variant="caption" tone={length > max ? 'danger' : 'muted'} style={styles.counter}>
          {t('common.lengthOfMax', { length, max })}
        </AppText>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  multiline: { paddingTop: SPACE.md, paddingBottom: SPACE.md, textAlignVertical: 'top' },
  icon: { position: 'absolute', left: SPACE.md, pointerEvents: 'none' },
  trailing: { position: 'absolute', right: SPACE.xs },
  counter: { textAlign: 'right' },
});
