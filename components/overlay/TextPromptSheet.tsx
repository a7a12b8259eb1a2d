import { useState, type ReactElement } from 'react';
import { AppButton } from '@/components/AppButton';
import { FormField, type FormFieldProps } from '@/components/FormField';
import { PasswordField } from '@/components/PasswordField';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { ModalSheet } from './ModalSheet';
import { showSheet } from './overlayStore';

interface TextPrompt<Result> {
  title: string;
  message?: string;
  label: string;
  submitLabel: string;
  initialText?: string;
  isSecret?: boolean;
  /** Keeps spaces at the start and end, as is always done for a secret. */
  keepsSpaces?: boolean;
  maxLength?: number;
  inputMode?: FormFieldProps['inputMode'];
  getHint?: (text: string) => string;
  /** Returns the message for invalid text, which disables the button. */
  getError?: (text: string) => string | undefined;
  /** A rejection is shown under the field, and the text is kept. */
  submitText: (text: string) => Promise<Result>;
}

export function TextPromptSheet<Result>(
  props: TextPrompt<Result> & { onClose: (result?: Result) => void },
): ReactElement {
  const { title, message, label, submitLabel, isSecret, maxLength, getHint, getError, submitText, onClose } = props;
  const { formatError } = useFormatters();
  const [text, setText] = useState(props.initialText ?? '');
  const [submissionError, setSubmissionError] = useState<string>();
  const submittedText = isSecret || props.keepsSpaces ? text : text.trim();
  const validationError = getError?.(submittedText);
  const canSubmit = submittedText !== '' && !validationError;
  const [startSubmission, isSubmitting] = useAction(async () => {
    if (canSubmit) await submitText(submittedText).then(onClose, (error) => setSubmissionError(formatError(error)));
  });
  const Field = isSecret ? PasswordField : FormField;
  return (
    <ModalSheet
      title={title}
      message={message}
      onClose={onClose}
      footer={<AppButton label={submitLabel} disabled={!canSubmit} isBusy={isSubmitting} onPress={startSubmission} />}
    >
      <Field
        label={label}
        value={text}
        hint={getHint?.(submittedText)}
        error={validationError ?? submissionError}
        maxLength={maxLength}
        inputMode={props.inputMode}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => startSubmission()}
        onChangeText={(newText) => {
          setText(newText);
          setSubmissionError(undefined);
        }}
      />
    </ModalSheet>
  );
}

/** Asks for one line of text. Resolves to the result of `submitText`, or to undefined if the user cancels. */
export function promptText<Result>(prompt: TextPrompt<Result>): Promise<Result | undefined> {
  return showSheet<Result>((closeSheet) => <TextPromptSheet {...prompt} onClose={closeSheet} />);
}
