import CircleStop from 'lucide-react-native/icons/circle-stop';
import FolderDown from 'lucide-react-native/icons/folder-down';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionFooter } from '@/components/ActionFooter';
import { AppButton } from '@/components/AppButton';
import { Row } from '@/components/Stack';
import { useAction } from '@/hooks/useAction';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useShortcut } from '@/hooks/useShortcut';
import type { Batch } from './useBatch';
import { useBatchSaving } from './useBatchSaving';

/** Mounted for exactly as long as the batch runs, so it also keeps the screen on. */
function StopButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  useScreenAwake();
  return (
    <AppButton label={t('batch.stop')} icon={CircleStop} variant="neutral" onPress={onPress} style={styles.secondary} />
  );
}

export function BatchFooter({ batch, onStart }: { batch: Batch; onStart: () => void }): ReactElement {
  const { session, totals, phase } = batch;
  const { t } = useTranslation();
  const { saveOutputs, confirmDiscarding } = useBatchSaving(batch);
  const [saveAll, isSaving] = useAction(saveOutputs);
  const [startOver] = useAction(async () => {
    if (await confirmDiscarding()) await session.discardOutputs();
  });
  const canSave = phase !== 'running' && totals.counts.done > 0;
  useShortcut('compress', onStart);
  useShortcut('save', () => {
    if (canSave) saveAll();
  });

  if (phase === 'ready') {
    return (
      <ActionFooter>
        <AppButton label={t('batch.start')} icon={Play} disabled={totals.counts.queued === 0} onPress={onStart} />
      </ActionFooter>
    );
  }
  const secondaryProps = { variant: 'neutral', disabled: isSaving, style: styles.secondary } as const;
  return (
    <ActionFooter>
      <Row gap="sm" style={styles.buttons}>
        {phase === 'running' && <StopButton onPress={() => void session.stopRun()} />}
        {phase === 'stopped' && (
          <AppButton label={t('batch.resume')} icon={Play} onPress={onStart} {...secondaryProps} />
        )}
        {phase === 'finished' && (
          <AppButton label={t('batch.startOver')} icon={RotateCcw} onPress={startOver} {...secondaryProps} />
        )}
        <AppButton
          label={t('batch.saveAll')}
          icon={FolderDown}
          disabled={!canSave}
          isBusy={isSaving}
          onPress={saveAll}
          style={styles.primary}
        />
      </Row>
      {phase === 'stopped' && (
        <AppButton label={t('batch.startOver')} variant="plain" disabled={isSaving} onPress={startOver} />
      )}
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexWrap: 'wrap' },
  secondary: { flexGrow: 2 },
  primary: { flexGrow: 3 },
});
