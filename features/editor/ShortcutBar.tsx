import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Stack';
import { RADII, SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';

const SHORTCUTS = [
  ['open', 'actions.open'],
  ['save', 'actions.save'],
  ['undo', 'editor.undo'],
  ['compress', 'editor.tools.Compress'],
] as const;

/** Lists the main keyboard shortcuts, where there is a keyboard. */
export function ShortcutBar(): ReactElement | null {
  const { t } = useTranslation();
  const { hardwareKeyboard } = useServices();
  const { gutter } = useLayout();
  const styles = useStyles();
  if (!hardwareKeyboard) return null;
  return (
    <Row style={[styles.bar, { paddingHorizontal: gutter }]}>
      <AppText variant="footnote" color="contentSecondary" style={styles.hint}>
        {t('editor.dragHint')}
      </AppText>
      {SHORTCUTS.map(([shortcut, labelKey]) => (
        <Row key={shortcut} gap="xs">
          <AppText variant="toolbar" color="contentSecondary" style={styles.keys}>
            {hardwareKeyboard.getShortcutLabel(shortcut)}
          </AppText>
          <AppText variant="footnote" color="contentSecondary">
            {t(labelKey)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.outlineSubtle,
    backgroundColor: colors.surfaceRaised,
  },
  hint: { flexGrow: 1 },
  keys: {
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: RADII.page,
    borderColor: colors.outlineSubtle,
  },
}));
