import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { FormField } from '@/components/FormField';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { Column, Row } from '@/components/Stack';
import { StampToolScreen } from '@/components/StampToolScreen';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { SPACING } from '@/constants/theme';
import {
  DEFAULT_NUMBER_STYLE,
  NUMBER_FORMATS,
  START_NUMBER_RANGE,
  TEMPLATE_PLACEHOLDERS,
  formatPageNumber,
  parseStartNumber,
  type PageNumberStyle,
} from '@/domain/stamp/pageNumbers';
import { findNumberStyle } from '@/domain/stamp/pageStamps';
import type { ScreenProps } from '@/hooks/navigation';
import { useEditHistory } from '@/hooks/useEditSession';
import { useStampTool } from '@/hooks/useStampTool';
import { AppearanceControls } from './AppearanceControls';
import { PositionPicker } from './PositionPicker';

export function PageNumbersScreen({ route }: ScreenProps<'PageNumbers'>): ReactElement {
  const { t } = useTranslation();
  const { documentId } = route.params;
  const { edits } = useEditHistory(documentId);
  const [style, setStyle] = useState<PageNumberStyle>({
    ...(findNumberStyle(edits) ?? DEFAULT_NUMBER_STYLE),
    totalTemplate: t('pageNumbers.numberOfTotal', TEMPLATE_PLACEHOLDERS),
  });
  const [startText, setStartText] = useState(String(style.start));
  const isStartValid = parseStartNumber(startText) !== null;
  const tool = useStampTool(documentId, isStartValid ? { type: 'number', payload: style } : null);
  const pageCount = tool.pagesLoad.value?.length ?? 1;

  const updateStyle = (changes: Partial<PageNumberStyle>): void => setStyle((current) => ({ ...current, ...changes }));
  const handleStartChange = (text: string): void => {
    setStartText(text);
    updateStyle({ start: parseStartNumber(text) ?? style.start });
  };

  return (
    <StampToolScreen title={t('tools.names.pageNumbers')} tool={tool}>
      <Row gap="md" style={styles.placement}>
        <PositionPicker value={style.position} onValueChange={(position) => updateStyle({ position })} />
        <Column isFlexible gap="md">
          <SegmentedPicker
            label={t('pageNumbers.format')}
            segments={NUMBER_FORMATS.map((format) => ({
              value: format,
              label: formatPageNumber({ ...style, format }, 0, pageCount),
            }))}
            value={style.format}
            onValueChange={(format) => updateStyle({ format })}
          />
          <FormField
            label={t('pageNumbers.start')}
            value={startText}
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            error={isStartValid ? undefined : t('pageNumbers.startRange', { ...START_NUMBER_RANGE })}
            onChangeText={handleStartChange}
          />
        </Column>
      </Row>
      <AppearanceControls numberStyle={style} onStyleChange={updateStyle} />
      <Row gap="md" style={styles.switchRow}>
        <AppText aria-hidden variant="control">
          {t('pageNumbers.skipFirstPage')}
        </AppText>
        <ToggleSwitch
          label={t('pageNumbers.skipFirstPage')}
          value={style.skipsFirstPage ?? false}
          onValueChange={(skipsFirstPage) => updateStyle({ skipsFirstPage })}
        />
      </Row>
    </StampToolScreen>
  );
}

const styles = StyleSheet.create({
  switchRow: { justifyContent: 'space-between', marginTop: -SPACING.sm },
  placement: { alignItems: 'flex-start' },
});
