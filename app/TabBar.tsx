import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { BrandGradient } from '@/components/BrandGradient';
import { BottomFade, FloatingBar } from '@/components/FloatingBar';
import { TouchArea } from '@/components/TouchArea';
import { MAX_BAR_FONT_SCALE, MAX_FORM_WIDTH, TAB_BAR_HEIGHT } from '@/constants/layout';
import { MOTION, RADII, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { TABS, type Tab } from './tabs';

const SLOT_SIZE = 46;
/** Below this width the Scan button shows only its icon. */
const MIN_SCAN_LABEL_WIDTH = 375;
const SLOT_TRANSITION = LinearTransition.springify(MOTION.tabMs);

function TabButton({ tab, isActive, onPress }: { tab: Tab; isActive: boolean; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const label = t(`tabs.${tab.name}`);
  const hasIcon = !useLayout().isCompact || !isActive;
  return (
    <Animated.View layout={SLOT_TRANSITION} style={isActive && styles.shrinkable}>
      <TouchArea
        role="tab"
        aria-label={label}
        aria-selected={isActive}
        onPress={onPress}
        style={[styles.slot, isActive && styles.labelledSlot]}
      >
        {isActive && (
          <Animated.View entering={FadeIn.duration(MOTION.fadeMs)} style={StyleSheet.absoluteFill}>
            <BrandGradient />
          </Animated.View>
        )}
        {hasIcon && <AppIcon icon={tab.icon} color={isActive ? 'contentOnGradient' : 'contentPrimary'} />}
        {isActive && (
          <AppText
            variant="control"
            color="contentOnGradient"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {label}
          </AppText>
        )}
      </TouchArea>
    </Animated.View>
  );
}

export function TabBar({ state, navigation }: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation();
  const { bottomInset, tabBarClearance, contentWidth, hasSidebar, hasLargeText } = useLayout();
  if (hasSidebar) return null;
  const hasScanLabel = contentWidth >= MIN_SCAN_LABEL_WIDTH && !hasLargeText;
  return (
    <View style={[styles.dock, { paddingBottom: bottomInset }]}>
      <BottomFade height={tabBarClearance} />
      <View style={styles.row}>
        <FloatingBar role="tablist" style={[styles.capsule, styles.shrinkable]}>
          {TABS.map((tab, index) => (
            <TabButton
              key={tab.name}
              tab={tab}
              isActive={index === state.index}
              onPress={() => navigation.navigate(tab.name)}
            />
          ))}
        </FloatingBar>
        <FloatingBar style={styles.capsule}>
          <TouchArea
            aria-label={t('actions.scan')}
            onPress={() => navigation.navigate('Scanner')}
            style={[styles.slot, hasScanLabel && styles.labelledSlot]}
          >
            <AppIcon icon={ScanLine} color="brandSolid" />
            {hasScanLabel && <AppText variant="control">{t('actions.scan')}</AppText>}
          </TouchArea>
        </FloatingBar>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  row: {
    width: '100%',
    maxWidth: MAX_FORM_WIDTH,
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  capsule: { height: TAB_BAR_HEIGHT, paddingHorizontal: (TAB_BAR_HEIGHT - SLOT_SIZE) / 2 - 1 },
  shrinkable: { flexShrink: 1 },
  slot: {
    minWidth: SLOT_SIZE,
    height: SLOT_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.round,
    overflow: 'hidden',
  },
  labelledSlot: { paddingLeft: SPACING.md, paddingRight: 14 },
});
