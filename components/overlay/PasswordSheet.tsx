import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showSheet } from './overlayStore';
import { TextPromptSheet } from './TextPromptSheet';

interface PasswordSheetProps<Result> {
  name: string;
  submitText: (password: string) => Promise<Result>;
  onClose: (result?: Result) => void;
}

function PasswordSheet<Result>({ name, ...props }: PasswordSheetProps<Result>): ReactElement {
  const { t } = useTranslation();
  return (
    <TextPromptSheet
      title={t('password.title')}
      message={t('password.message', { name })}
      label={t('password.label')}
      submitLabel={t('password.submit')}
      isSecret
      {...props}
    />
  );
}

/** Asks for the password of the document `name` until `tryPassword` resolves or the user cancels. */
export function promptPassword<Result>(
  name: string,
  tryPassword: (password: string) => Promise<Result>,
): Promise<Result | undefined> {
  return showSheet<Result>((closeSheet) => <PasswordSheet name={name} submitText={tryPassword} onClose={closeSheet} />);
}
