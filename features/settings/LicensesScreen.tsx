import type { ListRenderItemInfo } from '@shopify/flash-list';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { CardSegment } from '@/components/Card';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { showSheet } from '@/components/overlay/overlayStore';
import { RowLabel } from '@/components/RowLabel';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenList } from '@/components/ScreenList';
import { TouchArea } from '@/components/TouchArea';
import { SPACING } from '@/constants/theme';
import licenses from '@/generated/licenses.json';
import type { ScreenProps } from '@/hooks/navigation';
import { useLayout } from '@/hooks/useLayout';

type LicensedPackage = (typeof licenses)[number];

/** Licence files are wrapped for a terminal, which is wider than a phone. */
const SOFT_LINE_BREAK_PATTERN = /(\S)\r?\n *(?=\S)/g;

function showLicenseText({ name, text }: LicensedPackage): void {
  void showSheet((closeSheet) => (
    <ModalSheet title={name} onClose={closeSheet}>
      <AppText variant="footnote" color="contentSecondary" selectable>
        {text.replace(SOFT_LINE_BREAK_PATTERN, '$1 ')}
      </AppText>
    </ModalSheet>
  ));
}

function renderPackage({ item, index }: ListRenderItemInfo<LicensedPackage>): ReactElement {
  return (
    <CardSegment index={index} rowCount={licenses.length} dividerInset={SPACING.lg}>
      <TouchArea onPress={() => showLicenseText(item)} style={styles.row}>
        <RowLabel title={item.name} description={item.license} />
        <AppIcon icon={ChevronRight} color="contentSecondary" size={20} />
      </TouchArea>
    </CardSegment>
  );
}

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation();
  const { gutter, bottomInset } = useLayout();
  return (
    <Screen>
      <ScreenHeader title={t('about.licenses')} subtitle={t('about.licensesSubtitle')} onBack={navigation.goBack} />
      <ScreenList
        data={licenses}
        renderItem={renderPackage}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingTop: SPACING.md, paddingBottom: bottomInset }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
});
