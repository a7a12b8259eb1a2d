import type { LucideIcon } from 'lucide-react-native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Layers from 'lucide-react-native/icons/layers';
import Merge from 'lucide-react-native/icons/merge';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/AppText';
import { PageArt } from '@/components/art/PageArt';
import { CategoryIcon } from '@/components/CategoryIcon';
import { TouchArea } from '@/components/TouchArea';
import { RADII, SPACING, type CategoryColor } from '@/constants/theme';
import { useAppNavigation } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useDocumentPicker } from '@/hooks/useDocumentPicker';
import { useLayout } from '@/hooks/useLayout';
import { usePreferences } from '@/hooks/usePreferences';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

interface ActionTileProps {
  icon: LucideIcon;
  color: CategoryColor;
  title: string;
  description?: string;
  onPress: () => void;
}

function ActionTile({ icon, color, title, description, onPress }: ActionTileProps): ReactElement {
  const styles = useStyles();
  const { isCompact } = useLayout();
  return (
    <TouchArea aria-label={title} onPress={onPress} style={[styles.tile, styles.rowTile]}>
      <CategoryIcon icon={icon} color={color} size={description ? 36 : 32} />
      <View style={styles.tileText}>
        <AppText variant={description ? 'rowTitle' : 'control'}>{title}</AppText>
        {description !== undefined && !isCompact && (
          <AppText variant="footnote" color="contentSecondary">
            {description}
          </AppText>
        )}
      </View>
    </TouchArea>
  );
}

function CompressTile(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { defaultPreset } = usePreferences();
  const pickDocument = useDocumentPicker();
  const [startCompression] = useAction(async () => {
    const document = await pickDocument();
    if (document) navigation.navigate('Compress', { documentId: document.id, mode: 'oneTap' });
  });
  return (
    <TouchArea onPress={startCompression} style={[styles.tile, styles.compressTile]}>
      <Svg width={104} height={80} style={styles.art}>
        <Circle cx={70} cy={8} r={68} fill={colors.successSubtle} />
        <PageArt kind="lake" transform="translate(40 40) rotate(-8) scale(0.42)" />
        <PageArt kind="lake" transform="translate(80 50) rotate(9) scale(0.27)" />
      </Svg>
      <CategoryIcon icon={Minimize2} color="categoryCompress" size={46} />
      <View>
        <AppText variant="headline">{t('tools.groups.compress')}</AppText>
        <AppText variant="footnote" color="contentSecondary">
          {t('files.oneTap', { preset: t(`presets.${defaultPreset}`) })}
        </AppText>
      </View>
    </TouchArea>
  );
}

export function SecondaryActions(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View style={[useStyles().row, { flexWrap: 'wrap' }]}>
      <ActionTile
        icon={Merge}
        color="categoryOrganize"
        title={t('tools.names.merge')}
        onPress={() => navigation.navigate('Merge')}
      />
      <ActionTile
        icon={Repeat2}
        color="categoryConvert"
        title={t('tools.groups.convert')}
        onPress={() => navigation.navigate('Convert')}
      />
      <ActionTile
        icon={Layers}
        color="categoryCompress"
        title={t('tools.names.batch')}
        onPress={() => navigation.navigate('Batch')}
      />
    </View>
  );
}

export function QuickActionGrid({ onOpen }: { onOpen: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <View style={styles.half}>
          <CompressTile />
        </View>
        <View style={styles.half}>
          <ActionTile
            icon={FolderOpen}
            color="brandSolid"
            title={t('actions.open')}
            description={t('files.openDescription')}
            onPress={onOpen}
          />
          <ActionTile
            icon={ScanLine}
            color="categoryScan"
            title={t('actions.scan')}
            description={t('files.scanDescription')}
            onPress={() => navigation.navigate('Scanner')}
          />
        </View>
      </View>
      <SecondaryActions />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  half: { flex: 1, gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: RADII.button,
    borderWidth: 1,
    borderColor: colors.outlineSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  rowTile: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 9, padding: 9 },
  tileText: { flexShrink: 1 },
  compressTile: { minHeight: 124, justifyContent: 'space-between', gap: SPACING.md, padding: SPACING.md },
  art: { position: 'absolute', top: 0, right: 0 },
}));
