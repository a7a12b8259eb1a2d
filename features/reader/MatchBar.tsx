import type { ParseKeys } from 'i18next';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { FloatingBar } from '@/components/FloatingBar';
import { IconButton } from '@/components/IconButton';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { TextSearch } from './useTextSearch';

function getStatusKey({ hasFailed, isComplete, hasText }: TextSearch): ParseKeys {
  if (hasFailed) return 'common.errorTitle';
  if (!isComplete) return 'reader.searching';
  return hasText ? 'reader.noMatches' : 'reader.noText';
}

export function MatchBar({ search }: { search: TextSearch }): ReactElement {
  const { t } = useTranslation();
  const { currentMatch, ordinal, totalCount, stepMatch } = search;
  if (!currentMatch) {
    return (
      <FloatingBar style={styles.message}>
        <AppText variant="control" aria-live="polite" isCentered>
          {t(getStatusKey(search))}
        </AppText>
      </FloatingBar>
    );
  }
  return (
    <FloatingBar style={styles.bar}>
      <IconButton icon={ChevronUp} label={t('reader.previousMatch')} onPress={() => stepMatch(-1)} />
      <AppText variant="control" aria-live="polite">
        {t('reader.matchOfTotal', { number: ordinal + 1, total: totalCount })}
      </AppText>
      <IconButton icon={ChevronDown} label={t('reader.nextMatch')} onPress={() => stepMatch(1)} />
    </FloatingBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1 },
  message: { flexShrink: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.sm },
});
