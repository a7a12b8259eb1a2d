import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

export interface FormFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves the label to screen readers, where a heading beside the field already names it. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <AppText role="alert" aria-live="polite" variant="footnote" color="dangerSolid">
      {message}
    </AppText>
  );
}

export function FormField(props: FormFieldProps): ReactElement {
  const { label, isLabelHidden, hint, error, leading, trailing, onFocus, onBlur, ...inputProps } = props;
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText aria-hidden variant="control">
          {label}
        </AppText>
      )}
      <Row style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {leading}
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.contentSecondary}
          cursorColor={colors.brandSolid}
          maxFontSizeMultiplier={2}
          style={styles.input}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </Row>
      {error ? <FieldError message={error} /> : null}
      {!error && hint !== undefined && (
        <AppText variant="footnote" color="contentSecondary">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.outlineStrong,
    backgroundColor: colors.surfaceRaised,
  },
  focused: { borderColor: colors.brandSolid, boxShadow: `0 0 0 1px ${colors.brandSolid}` },
  invalid: { borderColor: colors.dangerSolid, boxShadow: `0 0 0 1px ${colors.dangerSolid}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    fontSize: TYPOGRAPHY.button.fontSize,
    fontWeight: TYPOGRAPHY.body.fontWeight,
    color: colors.contentPrimary,
    // The box around the input shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
