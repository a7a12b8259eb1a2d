import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ErrorView } from '@/components/StatusView';
import { createCompressionForm, getFormSettings } from '@/domain/compress/form';
import type { ScreenProps } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useDocument } from '@/hooks/useDocument';
import { useDocumentAccess } from '@/hooks/useDocumentAccess';
import { usePreferences } from '@/hooks/usePreferences';
import { useShortcut } from '@/hooks/useShortcut';
import { useWorkingCopy } from '@/hooks/useWorkingCopy';
import { CompressionProgress } from './CompressionProgress';
import { CompressionSetup } from './CompressionSetup';
import { outcomeStore } from './outcomeStore';
import { useCompressionJob } from './useCompressionJob';

export function CompressScreen({ route, navigation }: ScreenProps<'Compress'>): ReactElement {
  const { documentId, mode } = route.params;
  const { t } = useTranslation();
  const document = useDocument(documentId);
  const workingCopy = useWorkingCopy(documentId);
  const { defaultPreset } = usePreferences();
  const { confirmRewrite } = useDocumentAccess();
  const [form, setForm] = useState(() => createCompressionForm(defaultPreset, mode === 'target'));
  const [hasConsent, setHasConsent] = useState(false);
  const [job, runJob] = useCompressionJob();
  const input = workingCopy.value;

  const [startCompression] = useAction(async () => {
    const settings = getFormSettings(form);
    if (!input || !settings || !hasConsent) return;
    outcomeStore.setState({ outcome: await runJob(input, settings) });
    navigation.navigate('CompressionPreview', { documentId });
  });
  useShortcut('compress', startCompression);

  // The warning about a signature comes once, as the screen opens, however often the settings are changed.
  const requestConsent = useEffectEvent(() => confirmRewrite(document));
  useEffect(() => {
    void requestConsent().then((isConfirmed) => (isConfirmed ? setHasConsent(true) : navigation.goBack()));
  }, [navigation]);

  const isOneTapPendingRef = useRef(mode === 'oneTap');
  const startOneTap = useEffectEvent(() => {
    if (isOneTapPendingRef.current) startCompression();
    isOneTapPendingRef.current = false;
  });
  useEffect(() => {
    if (input && hasConsent) startOneTap();
  }, [input, hasConsent]);

  if (workingCopy.hasFailed) {
    return (
      <Screen>
        <ScreenHeader title={t('compress.title')} onBack={navigation.goBack} />
        <ScreenScrollView>
          <ErrorView error={workingCopy.error} onRetry={workingCopy.retryLoad} />
        </ScreenScrollView>
      </Screen>
    );
  }
  if (job && input) return <CompressionProgress documentName={document.name} input={input} job={job} />;
  return (
    <CompressionSetup
      document={document}
      input={input}
      form={form}
      onChange={(changes) => setForm((current) => ({ ...current, ...changes }))}
      onStart={startCompression}
      onBack={navigation.goBack}
    />
  );
}
