import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { ErrorView } from '@/components/StatusView';
import { RADII } from '@/constants/theme';
import type { ScreenProps } from '@/hooks/navigation';
import { useDocument } from '@/hooks/useDocument';
import { useWorkingCopy } from '@/hooks/useWorkingCopy';
import { ExportForm } from './ExportForm';

/** Those of the form's group picker, format list and page card. */
const SKELETON_HEIGHTS = [44, 220, 200];

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>): ReactElement {
  const { t } = useTranslation();
  const { documentId, group = 'text' } = route.params;
  const { name } = useDocument(documentId);
  const { value: workingCopy, hasFailed, error, retryLoad } = useWorkingCopy(documentId);
  return (
    <Screen>
      <ScreenHeader title={t('export.title')} subtitle={name} onBack={navigation.goBack} />
      {workingCopy ? (
        <ExportForm
          source={workingCopy.source}
          pageCount={workingCopy.summary.pageCount}
          stem={name}
          initialGroup={group}
        />
      ) : (
        <ScreenScrollView>
          {hasFailed ? (
            <ErrorView error={error} onRetry={retryLoad} />
          ) : (
            SKELETON_HEIGHTS.map((height) => <Skeleton key={height} style={{ height, borderRadius: RADII.card }} />)
          )}
        </ScreenScrollView>
      )}
    </Screen>
  );
}
