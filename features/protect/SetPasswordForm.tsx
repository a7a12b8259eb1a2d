import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { Card } from '@/components/Card';
import { InlineBanner } from '@/components/InlineBanner';
import { runWithProgress } from '@/components/overlay/ProgressSheet';
import { PasswordField } from '@/components/PasswordField';
import { MIN_PASSWORD_LENGTH, isPasswordLongEnough } from '@/domain/pages/password';
import { hasDetachedTimestamp } from '@/domain/security/signatureApplication';
import { useAction } from '@/hooks/useAction';
import { useRewriteConsent } from '@/hooks/useRewriteConsent';
import { useSavedNotice } from '@/hooks/useSavedNotice';
import { useServices } from '@/hooks/useServices';
import { protectDocument } from '@/services/editSession/editedOutputs';
import { ProtectLayout, type PasswordFormProps } from './ProtectLayout';

export function SetPasswordForm({ document, onDone }: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const requestConsent = useRewriteConsent();
  const showSavedNotice = useSavedNotice();
  const confirmationRef = useRef<TextInput>(null);
  const [password, setPassword] = useState('');
  const [confirmation, setConfirmation] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const [submitForm, isSubmitting] = useAction(async () => {
    setWasSubmitted(true);
    if (!isPasswordLongEnough(password) || confirmation !== password || !(await requestConsent(document))) return;
    const savedDocument = await runWithProgress(t('protect.set.running'), ({ signal }) =>
      protectDocument(services, document.id, { password, signal }),
    );
    showSavedNotice(t('protect.set.done'), savedDocument);
    onDone();
  });

  // Neither field shows an error while it is still being typed correctly.
  const showsLengthError = (wasSubmitted || confirmation !== '') && !isPasswordLongEnough(password);
  const showsMismatch = wasSubmitted ? confirmation !== password : !password.startsWith(confirmation);
  const lengthMessage = t('errors.passwordTooShort', { limit: MIN_PASSWORD_LENGTH });
  const losesSignature = document.hasDigitalSignature || document.signatureApplications.some(hasDetachedTimestamp);

  return (
    <ProtectLayout
      document={document}
      subtitle={t('protect.set.subtitle')}
      button={<AppButton label={t('protect.set.submit')} icon={Lock} isBusy={isSubmitting} onPress={submitForm} />}
    >
      {losesSignature && (
        <InlineBanner
          tone="warning"
          title={t(document.hasDigitalSignature ? 'signatureWarning.title' : 'signatureWarning.timeTitle')}
          message={t('protect.set.signedHint')}
        />
      )}
      <Card>
        <PasswordField
          label={t('password.label')}
          value={password}
          hint={lengthMessage}
          error={showsLengthError ? lengthMessage : undefined}
          autoFocus={!losesSignature}
          enterKeyHint="next"
          submitBehavior="submit"
          onChangeText={setPassword}
          onSubmitEditing={() => confirmationRef.current?.focus()}
        />
        <PasswordField
          ref={confirmationRef}
          label={t('protect.set.confirmation')}
          value={confirmation}
          error={showsMismatch ? t('protect.set.mismatch') : undefined}
          enterKeyHint="done"
          onChangeText={setConfirmation}
          onSubmitEditing={() => submitForm()}
        />
      </Card>
      <InlineBanner tone="warning" title={t('protect.set.warningTitle')} message={t('protect.set.warningMessage')} />
    </ProtectLayout>
  );
}
