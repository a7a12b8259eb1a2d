import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLayout } from '@/hooks/useLayout';
import { AppButton } from './AppButton';
import { ScreenScrollView } from './Screen';
import { StatusIcon, StatusView } from './StatusView';

interface NoMatchViewProps {
  title: string;
  message: string;
  onClear: () => void;
}

/** The body of a tab whose search found nothing. */
export function NoMatchView({ title, message, onClear }: NoMatchViewProps): ReactElement {
  const { t } = useTranslation();
  const { tabBarClearance } = useLayout();
  return (
    <ScreenScrollView contentContainerStyle={{ paddingBottom: tabBarClearance }}>
      <StatusView art={<StatusIcon icon={SearchX} />} title={title} message={message}>
        <AppButton label={t('files.clearSearch')} variant="tonal" onPress={onClear} />
      </StatusView>
    </ScreenScrollView>
  );
}
