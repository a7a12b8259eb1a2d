import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { showSheet } from '@/components/overlay/overlayStore';
import { PasswordField } from '@/components/PasswordField';
import { RowLabel } from '@/components/RowLabel';
import { Row } from '@/components/Stack';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { SlimleafError, hasErrorCode } from '@/domain/errors';
import { MAX_PASSPHRASE_ATTEMPT_COUNT } from '@/domain/security/certificate';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import type { PassphraseEntry, UnlockedCertificate } from '@/services/signing/CertificateLibrary';

type TryPassphrase = (entry: PassphraseEntry) => Promise<UnlockedCertificate>;
type Outcome = UnlockedCertificate | 'attemptsExhausted';

interface PassphraseSheetProps {
  name: string;
  tryPassphrase: TryPassphrase;
  onClose: (outcome?: Outcome) => void;
}

function PassphraseSheet({ name, tryPassphrase, onClose }: PassphraseSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const [passphrase, setPassphrase] = useState('');
  const [isRemembered, setIsRemembered] = useState(false);
  const [remainingCount, setRemainingCount] = useState(MAX_PASSPHRASE_ATTEMPT_COUNT);
  const [errorMessage, setErrorMessage] = useState<string>();

  function handleFailure(error: unknown): void {
    if (!hasErrorCode(error, 'wrongPassphrase')) return setErrorMessage(formatError(error));
    const count = remainingCount - 1;
    if (count === 0) return onClose('attemptsExhausted');
    setRemainingCount(count);
    setErrorMessage(t('passphrase.wrong', { count }));
  }

  const [startSubmission, isSubmitting] = useAction(async () => {
    if (passphrase) await tryPassphrase({ passphrase, isRemembered }).then(onClose, handleFailure);
  });

  return (
    <ModalSheet
      title={t('passphrase.title')}
      message={t('passphrase.message', { name })}
      onClose={onClose}
      footer={
        <AppButton
          label={t('actions.continue')}
          disabled={!passphrase}
          isBusy={isSubmitting}
          onPress={startSubmission}
        />
      }
    >
      <PasswordField
        label={t('passphrase.label')}
        value={passphrase}
        error={errorMessage}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => startSubmission()}
        onChangeText={setPassphrase}
      />
      <Row gap="md">
        <RowLabel title={t('passphrase.remember')} description={t('passphrase.rememberDescription')} />
        <ToggleSwitch label={t('passphrase.remember')} value={isRemembered} onValueChange={setIsRemembered} />
      </Row>
    </ModalSheet>
  );
}

/** Asks for a passphrase until `tryPassphrase` resolves. Undefined if the user cancels; rejects after the last attempt. */
export async function promptPassphrase(
  name: string,
  tryPassphrase: TryPassphrase,
): Promise<UnlockedCertificate | undefined> {
  const outcome = await showSheet<Outcome>((closeSheet) => (
    <PassphraseSheet name={name} tryPassphrase={tryPassphrase} onClose={closeSheet} />
  ));
  if (outcome !== 'attemptsExhausted') return outcome;
  throw new SlimleafError('tooManyPassphraseAttempts', `${MAX_PASSPHRASE_ATTEMPT_COUNT} passphrases were incorrect`);
}
