import { type ReactNode, type Ref, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { FieldLabel } from './field-label';
import { IconButton } from './icon-button';
import { Eye, EyeOff } from './icons';
import { Text } from './text';
import { BaseTextScaleContext } from './text-scale';
import { colors, sizes, spacing, tones, typography } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  optional?: boolean;
  /** Masks the text until the user reveals it. */
  secret?: boolean;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  optional = false,
  secret = false,
  error,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const fontSize = typography.body.fontSize * use(BaseTextScaleContext);

  return (
    <View style={styles.field}>
      <FieldLabel label={label} note={optional ? t('common.optional') : undefined} />
      <View style={[styles.box, focused && styles.focused, error !== undefined && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          importantForAutofill="no"
          // In landscape, Android's full-screen editor would hide the label and the error.
          disableFullscreenUI
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accent}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontSize }]}
          {...inputProps}
        />
        {secret && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            accessibleName={t(revealed ? 'common.hide' : 'common.show')}
            onPress={() => setRevealed(!revealed)}
          />
        )}
      </View>
      {error !== undefined && (
        <Text role="alert" aria-live="polite" variant="caption" color={tones.danger.text}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: tones.danger.text },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    color: colors.text,
  },
});
