import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';

import { CARD_RADIUS } from '@/theme/layout';
import { useColors } from '@/theme/theme';

interface FormTextInputProps<Values extends FieldValues> extends Omit<
  TextInputProps,
  'value' | 'onChangeText'
> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
}

/**
 * A Paper input bound to a field of a react-hook-form form. `label` is its placeholder and spoken name:
 * Paper's floating label would overlap a text that scrolls.
 */
export function FormTextInput<Values extends FieldValues>({
  control,
  name,
  label,
  ...props
}: FormTextInputProps<Values>): ReactElement {
  const colors = useColors();
  const { field, fieldState } = useController({ control, name });
  return (
    <TextInput
      mode="outlined"
      accessibilityLabel={label}
      placeholder={label}
      outlineColor={colors.divider}
      outlineStyle={styles.outline}
      style={{ backgroundColor: colors.background }}
      {...props}
      value={field.value}
      error={fieldState.invalid}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: CARD_RADIUS },
});
