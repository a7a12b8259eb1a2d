import Camera from 'lucide-react-native/icons/camera';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { normalizeRotation } from '@/domain/geometry';
import { usePageDeletion } from '@/features/scanner/useScanSession';
import { useAppNavigation } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import type { PageDraft } from './usePageDraft';

export function PageActions({ draft: { page, saveChanges } }: { draft: PageDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [deletePage] = useAction(usePageDeletion());
  return (
    <Row gap="sm" style={styles.row}>
      <AppButton
        label={t('scan.page.retake')}
        icon={Camera}
        variant="neutral"
        onPress={() => navigation.popTo('Scanner', { retakePageId: page.id })}
        style={styles.button}
      />
      <AppButton
        label={t('scan.page.rotate')}
        icon={RotateCw}
        variant="neutral"
        onPress={() => saveChanges({ rotation: normalizeRotation(page.rotation + 90) })}
        style={styles.button}
      />
      <AppButton
        label={t('actions.delete')}
        icon={Trash}
        variant="neutralDanger"
        onPress={() => deletePage(page.id)}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  button: { minHeight: 48, flexGrow: 1, gap: 6, paddingHorizontal: SPACING.xs },
});
