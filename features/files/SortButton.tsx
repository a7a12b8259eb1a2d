import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { showMenu } from '@/components/overlay/MenuSheet';
import { TouchArea } from '@/components/TouchArea';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { SORT_ORDERS } from '@/domain/preferences';
import { useAction } from '@/hooks/useAction';
import { usePreferences, usePreferencesUpdater } from '@/hooks/usePreferences';

export function SortButton(): ReactElement {
  const { t } = useTranslation();
  const { sortOrder } = usePreferences();
  const updatePreferences = usePreferencesUpdater();
  const [chooseOrder] = useAction(async () => {
    const items = SORT_ORDERS.map((value) => ({
      value,
      label: t(`files.sortOrders.${value}`),
      isSelected: value === sortOrder,
    }));
    const chosenOrder = await showMenu(t('files.sortBy'), items);
    if (chosenOrder) updatePreferences({ sortOrder: chosenOrder });
  });
  return (
    <TouchArea accessibilityHint={t('files.sortBy')} onPress={chooseOrder} style={styles.button}>
      <AppText variant="control" color="brandSolid">
        {t(`files.sortOrders.${sortOrder}`)}
      </AppText>
      <AppIcon icon={ChevronDown} color="brandSolid" size={16} />
    </TouchArea>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
