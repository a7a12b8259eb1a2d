import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton, type ButtonVariant } from '@/components/AppButton';
import { ModalSheet } from './ModalSheet';
import { showSheet } from './overlayStore';

interface Alert<Value> {
  title: string;
  message: string;
  /** Cancel is added after these. */
  choices: { value: Value; label: string; variant?: ButtonVariant }[];
}

function AlertDialog<Value>({
  title,
  message,
  choices,
  onChoose,
}: Alert<Value> & { onChoose: (value?: Value) => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalSheet
      title={title}
      message={message}
      footer={
        <>
          {choices.map(({ value, label, variant }) => (
            <AppButton key={label} label={label} variant={variant} onPress={() => onChoose(value)} />
          ))}
          <AppButton
            label={t(choices.length > 0 ? 'actions.cancel' : 'actions.ok')}
            variant="neutral"
            onPress={onChoose}
          />
        </>
      }
    />
  );
}

/** Resolves to the chosen value, or to undefined for Cancel. With no choices, the one button is OK. */
export function showAlert<const Value>(alert: Alert<Value>): Promise<Value | undefined> {
  return showSheet<Value>((closeSheet) => <AlertDialog {...alert} onChoose={closeSheet} />, { isDialog: true });
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
}

export async function confirmAction({ confirmLabel, isDestructive, ...text }: Confirmation): Promise<boolean> {
  const variant = isDestructive ? 'danger' : 'primary';
  return (await showAlert({ ...text, choices: [{ value: true, label: confirmLabel, variant }] })) ?? false;
}
