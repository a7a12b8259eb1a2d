import LockOpen from 'lucide-react-native/icons/lock-open';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { Card } from '@/components/Card';
import { runWithProgress } from '@/components/overlay/ProgressSheet';
import { PasswordField } from '@/components/PasswordField';
import { hasErrorCode } from '@/domain/errors';
import { useAction } from '@/hooks/useAction';
import { useRewriteConsent } from '@/hooks/useRewriteConsent';
import { useSavedNotice } from '@/hooks/useSavedNotice';
import { useServices } from '@/hooks/useServices';
import { removeDocumentPassword } from '@/services/editSession/editedOutputs';
import { ProtectLayout, type PasswordFormProps } from './ProtectLayout';

export function RemovePasswordForm({ document, onDone }: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const requestConsent = useRewriteConsent();
  const showSavedNotice = useSavedNotice();
  const [password, setPassword] = useState('');
  const [rejectedPassword, setRejectedPassword] = useState<string>();

  const [submitForm, isSubmitting] = useAction(async () => {
    const hasConsented = rejectedPassword !== undefined;
    if (password === '' || !(hasConsented || (await requestConsent(document)))) return;
    try {
      const savedDocument = await runWithProgress(t('protect.remove.running'), ({ signal }) =>
        removeDocumentPassword(services, document.id, { password, signal }),
      );
      showSavedNotice(t('protect.remove.done'), savedDocument);
      onDone();
    } catch (error) {
      if (!hasErrorCode(error, 'wrongPassword')) throw error;
      setRejectedPassword(password);
    }
  });

  return (
    <ProtectLayout
      document={document}
      subtitle={t('protect.remove.subtitle')}
      button={
        <AppButton
          label={t('protect.remove.submit')}
          icon={LockOpen}
          disabled={password === ''}
          isBusy={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <Card>
        <PasswordField
          label={t('protect.remove.currentPassword')}
          value={password}
          hint={t('protect.remove.hint')}
          error={password === rejectedPassword ? t('errors.wrongPassword') : undefined}
          autoFocus
          enterKeyHint="done"
          onChangeText={setPassword}
          onSubmitEditing={() => submitForm()}
        />
      </Card>
    </ProtectLayout>
  );
}
