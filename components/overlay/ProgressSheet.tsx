import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useScreenAwake } from '@/hooks/useScreenAwake';
import { useTheme } from '@/hooks/useTheme';
import { ModalSheet } from './ModalSheet';
import { showSheet } from './overlayStore';

interface ProgressState {
  title: string;
  detail?: string;
  /** From 0 to 1. Without it the sheet shows a spinner. */
  fraction?: number;
}

export interface ProgressJob {
  /** Aborted by the sheet's Cancel button. */
  signal: AbortSignal;
  updateProgress: (changes: Partial<ProgressState>) => void;
}

/** A job that ends sooner shows no sheet. */
const APPEARANCE_DELAY_MS = 250;

function ProgressSheet({ store, onCancel }: { store: StoreApi<ProgressState>; onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const { title, detail, fraction } = useStore(store);
  useScreenAwake();
  return (
    <ModalSheet title={title} footer={<AppButton label={t('actions.cancel')} variant="neutral" onPress={onCancel} />}>
      <Row gap="md" aria-live="polite">
        <AppText color="contentSecondary" numberOfLines={2} style={{ flex: 1 }}>
          {detail ?? t('common.onDevice')}
        </AppText>
        {fraction === undefined ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.brandSolid} />
        ) : (
          <AppText variant="rowTitle" color="brandSolid">
            {formatPercent(fraction * 100)}
          </AppText>
        )}
      </Row>
      {fraction !== undefined && <ProgressBar fraction={fraction} height={8} />}
    </ModalSheet>
  );
}

/** Runs `runJob` behind a sheet with its progress and Cancel, and keeps the screen awake meanwhile. */
export async function runWithProgress<Result>(
  title: string,
  runJob: (job: ProgressJob) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const store = createStore<ProgressState>(() => ({ title }));
  let closeProgressSheet = (): void => undefined;
  void showSheet(
    (closeSheet) => {
      closeProgressSheet = closeSheet;
      return <ProgressSheet store={store} onCancel={() => controller.abort()} />;
    },
    { isDismissible: false, delayMs: APPEARANCE_DELAY_MS },
  );
  try {
    return await runJob({ signal: controller.signal, updateProgress: (changes) => store.setState(changes) });
  } finally {
    closeProgressSheet();
  }
}
