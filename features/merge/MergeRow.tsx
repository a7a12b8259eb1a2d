import GripVertical from 'lucide-react-native/icons/grip-vertical';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type AccessibilityProps } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { DocumentThumbnail } from '@/components/document/DocumentThumbnail';
import { FileName } from '@/components/FileName';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { TouchArea } from '@/components/TouchArea';
import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '@/constants/theme';
import { hasErrorCode } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { useFormatters } from '@/hooks/useFormatters';
import { createThemedStyles } from '@/hooks/useTheme';
import { isLocked, type MergeEntry } from './useMergeList';

interface CellProps {
  /** From 1. */
  position: number;
  /** Includes the gap under the row. */
  cellSize: Size;
}

interface MergeRowProps extends CellProps {
  entry: MergeEntry;
  isLifted?: boolean;
  moveActions?: AccessibilityProps;
  onUnlock?: () => void;
  onRemove?: () => void;
}

export const HANDLE_WIDTH = MIN_TOUCH_SIZE;

function EntryStatus({ entry }: { entry: MergeEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatSize } = useFormatters();
  const { document, error } = entry;
  if (isLocked(entry)) return <StatusTag label={t('document.locked')} tone="warning" />;
  if (error) {
    return (
      <StatusTag label={t(hasErrorCode(error, 'damagedPdf') ? 'merge.damaged' : 'merge.unusable')} tone="danger" />
    );
  }
  return (
    <AppText variant="footnote" color="contentSecondary" numberOfLines={1}>
      {[t('common.pageCount', { count: document.pageCount }), formatSize(document.sizeBytes)].join(' · ')}
    </AppText>
  );
}

export function MergeRow({
  entry,
  position,
  cellSize,
  isLifted,
  moveActions,
  onUnlock,
  onRemove,
}: MergeRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = entry.document;
  return (
    <View style={cellSize}>
      <View style={[styles.card, isLifted && styles.lifted]}>
        <Pressable role={onUnlock ? 'button' : 'listitem'} onPress={onUnlock} style={styles.summary} {...moveActions}>
          <StatusTag label={`${position}`} tone="brand" />
          <DocumentThumbnail document={entry.document} />
          <Column isFlexible>
            <FileName name={name} />
            <Row>
              <EntryStatus entry={entry} />
            </Row>
          </Column>
        </Pressable>
        <IconButton icon={X} label={t('merge.remove', { name })} color="contentSecondary" onPress={onRemove} />
        <View style={styles.handle}>
          <AppIcon icon={GripVertical} color="outlineStrong" />
        </View>
      </View>
    </View>
  );
}

/** Stands for a document that is still to be chosen. */
export function EmptySlot({ position, cellSize, onPress }: CellProps & { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={cellSize}>
      <TouchArea onPress={onPress} style={[styles.card, styles.summary, styles.empty]}>
        <StatusTag label={`${position}`} />
        <AppText color="contentSecondary">{t(position === 1 ? 'merge.firstSlot' : 'merge.secondSlot')}</AppText>
      </TouchArea>
    </View>
  );
}

export function RowDropSlot(): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.empty, styles.dropSlot]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: colors.outlineSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: SPACING.md },
  handle: { width: HANDLE_WIDTH, alignItems: 'center' },
  lifted: { borderColor: colors.brandSolid, boxShadow: SHADOWS.floating },
  empty: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.outlineStrong, backgroundColor: 'transparent' },
  dropSlot: { borderColor: colors.brandSolid, backgroundColor: colors.brandSubtle },
}));
