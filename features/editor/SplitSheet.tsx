import FileText from 'lucide-react-native/icons/file-text';
import Scissors from 'lucide-react-native/icons/scissors';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { FormField } from '@/components/FormField';
import { ModalSheet } from '@/components/overlay/ModalSheet';
import { showSheet } from '@/components/overlay/overlayStore';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { Column, Row } from '@/components/Stack';
import { StatusTag } from '@/components/StatusTag';
import { formatPageRange, parsePageNumber, type PageRange } from '@/domain/pages/pageRanges';
import { getRangesStartingAt, getSplitRanges, type SplitRule } from '@/domain/pages/splitRule';
import { useFormatters } from '@/hooks/useFormatters';

interface SplitSheetProps {
  pageCount: number;
  selectedIndexes: number[];
  onClose: (rule?: SplitRule) => void;
}

const MAX_LISTED_PART_COUNT = 8;

function PartList({ ranges }: { ranges: PageRange[] }): ReactElement {
  const { t } = useTranslation();
  const unlistedCount = ranges.length - MAX_LISTED_PART_COUNT;
  const describeRange = ({ firstIndex, lastIndex }: PageRange): string =>
    firstIndex === lastIndex
      ? t('common.pageNumber', { number: firstIndex + 1 })
      : t('split.partPages', { first: firstIndex + 1, last: lastIndex + 1 });
  return (
    <Column gap="sm">
      <AppText variant="control">{t('split.parts')}</AppText>
      <Row gap="sm" style={{ flexWrap: 'wrap' }}>
        {ranges.slice(0, MAX_LISTED_PART_COUNT).map((range, partIndex) => (
          <StatusTag key={partIndex} label={describeRange(range)} icon={FileText} tone="brand" />
        ))}
        {unlistedCount > 0 && <StatusTag label={t('split.moreParts', { count: unlistedCount })} />}
      </Row>
    </Column>
  );
}

function SplitSheet({ pageCount, selectedIndexes, onClose }: SplitSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const halfCount = Math.ceil(pageCount / 2);
  const hasSplitPoints = selectedIndexes.some((pageIndex) => pageIndex > 0);
  const [mode, setMode] = useState<SplitRule['type']>(hasSplitPoints ? 'ranges' : 'every');
  const [texts, setTexts] = useState(() => ({
    every: `${halfCount}`,
    ranges: getRangesStartingAt(hasSplitPoints ? selectedIndexes : [halfCount], pageCount)
      .map(formatPageRange)
      .join(', '),
  }));

  function parseForm(): { rule?: SplitRule; ranges?: PageRange[]; error?: string } {
    if (texts[mode].trim() === '') return {};
    const pagesPerPart = parsePageNumber(texts.every, pageCount - 1) ?? 0;
    const rule: SplitRule = mode === 'every' ? { type: mode, pagesPerPart } : { type: mode, text: texts.ranges };
    try {
      return { rule, ranges: getSplitRanges(rule, pageCount) };
    } catch (error) {
      return { error: mode === 'every' ? t('editor.numberRange', { max: pageCount - 1 }) : formatError(error) };
    }
  }
  const { rule, ranges, error } = parseForm();

  return (
    <ModalSheet
      title={t('split.title', { count: pageCount })}
      onClose={onClose}
      footer={
        <AppButton
          label={ranges ? t('split.submit', { count: ranges.length }) : t('tools.names.split')}
          icon={Scissors}
          disabled={!rule}
          onPress={() => onClose(rule)}
        />
      }
    >
      <SegmentedPicker
        label={t('split.mode')}
        segments={[
          { value: 'every', label: t('split.every.name') },
          { value: 'ranges', label: t('split.ranges.name') },
        ]}
        value={mode}
        onValueChange={setMode}
      />
      <FormField
        key={mode}
        label={t(`split.${mode}.label`)}
        hint={t(`split.${mode}.hint`)}
        error={error}
        value={texts[mode]}
        keyboardType={mode === 'every' ? 'number-pad' : 'numbers-and-punctuation'}
        autoCorrect={false}
        selectTextOnFocus={mode === 'every'}
        onChangeText={(text) => setTexts({ ...texts, [mode]: text })}
      />
      {ranges && <PartList ranges={ranges} />}
    </ModalSheet>
  );
}

/** Proposes a new part at each of `selectedIndexes`. Resolves to undefined if the user dismisses the sheet. */
export function chooseSplitRule(pageCount: number, selectedIndexes: number[]): Promise<SplitRule | undefined> {
  return showSheet<SplitRule>((closeSheet) => (
    <SplitSheet pageCount={pageCount} selectedIndexes={selectedIndexes} onClose={closeSheet} />
  ));
}
