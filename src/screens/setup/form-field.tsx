import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SetupErrorCode } from '../../setup/setup-schema';
import type { CredentialsInput, ElectionInfo } from '../../setup/types';
import { countNameCharacters, MAX_NAME_CHARACTERS } from '../../setup/validation';
import { TextField, type TextFieldProps } from '../../ui/text-field';

type TextValues = CredentialsInput & Omit<ElectionInfo, 'overlayEnabled'>;

interface FormFieldProps extends TextFieldProps {
  name: keyof TextValues;
  /** The field that the keyboard's action key moves to. Without it, that key closes the keyboard. */
  nextName?: keyof TextValues;
}

/** A text field of the surrounding `FormProvider`, with its translated label and error. */
export function FormField({ name, nextName, ...props }: Omit<FormFieldProps, 'label'>): ReactNode {
  const { t } = useTranslation();
  const { setFocus, trigger } = useFormContext<TextValues>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController<TextValues>({ name });
  const errorCode = fieldState.error?.message as SetupErrorCode | undefined;
  const error =
    errorCode &&
    t(`setup.errors.${errorCode}`, {
      characterCount: countNameCharacters(value),
      maxCharacters: MAX_NAME_CHARACTERS,
    });

  function changeText(text: string): void {
    onChange(text);
    // The form revalidates by itself only after a submit, and Test connection sets errors before one.
    if (errorCode) void trigger(name);
  }

  return (
    <TextField
      ref={ref}
      label={t(`setup.${name}`)}
      value={value}
      error={error}
      onChangeText={changeText}
      onBlur={onBlur}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={nextName && (() => setFocus(nextName))}
      {...props}
    />
  );
}
