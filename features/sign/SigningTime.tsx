import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { SPACING } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';

interface SigningTimeProps {
  /** ISO 8601. */
  time: string | null;
  isVerified: boolean;
  /** Says where the time came from. */
  note: string;
}

const TIME_FORMAT: Intl.DateTimeFormatOptions = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZoneName: 'short',
};

export function SigningTime({ time, isVerified, note }: SigningTimeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  return (
    <Column gap="xs">
      <Row style={styles.row}>
        <AppText variant="rowTitle">{time ? formatDate(time, TIME_FORMAT) : t('signatureDetails.noTime')}</AppText>
        {isVerified ? (
          <StatusTag label={t('sign.timeVerified')} tone="success" icon={BadgeCheck} />
        ) : (
          <StatusTag label={t('sign.timeNotVerified')} tone="warning" icon={ClockAlert} />
        )}
      </Row>
      {time !== null && (
        <AppText variant="footnote" color="contentSecondary">
          {note}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.sm, rowGap: SPACING.xs },
});
