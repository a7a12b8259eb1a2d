import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  /** Secondary text at the far end. */
  note?: string;
  /** A control at the far end. */
  children?: ReactNode;
}

export function SectionHeader({ title, note, children }: SectionHeaderProps): ReactElement {
  return (
    <Row style={styles.row}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      {note !== undefined && (
        <AppText variant="footnote" color="contentSecondary">
          {note}
        </AppText>
      )}
      {children}
    </Row>
  );
}

/** The small heading above a card of settings. */
export function GroupLabel({ title }: { title: string }): ReactElement {
  const { i18n } = useTranslation();
  return (
    <AppText role="heading" variant="label" color="contentSecondary" style={styles.groupLabel}>
      {title.toLocaleUpperCase(i18n.language)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md, paddingHorizontal: 6 },
  groupLabel: { marginTop: SPACING.xs, marginBottom: -SPACING.xs, paddingHorizontal: 14, letterSpacing: 0.6 },
});
