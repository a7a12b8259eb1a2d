import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { ColorPicker } from '@/components/ColorPicker';
import { IconButton } from '@/components/IconButton';
import { InlineBanner } from '@/components/InlineBanner';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { Column, Row } from '@/components/Stack';
import { UndoRedoButtons } from '@/components/UndoRedoButtons';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import type { Size } from '@/domain/geometry';
import { HIGHLIGHT_COLORS, TEXT_COLORS } from '@/domain/stamp/colors';
import { TEXT_BOX_FONT_SIZES } from '@/domain/stamp/textBox';
import { useLayout } from '@/hooks/useLayout';
import { useHasMissingGlyphs } from '@/hooks/useStampPreview';
import { createThemedStyles } from '@/hooks/useTheme';
import type { Annotator } from './useAnnotator';

interface AnnotateControlsProps {
  documentId: string;
  pageSize: Size;
  annotator: Annotator;
}

const MIN_WIDTH_FOR_TOOL_ICONS = 375;

function MissingGlyphWarning({ text }: { text: string }): ReactElement | null {
  const { t } = useTranslation();
  return useHasMissingGlyphs(text) ? <InlineBanner tone="warning" message={t('errors.unsupportedStampText')} /> : null;
}

function TextControls({ annotator, pageSize, hasIcons }: AnnotateControlsProps & { hasIcons: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { selected, isTyping, fontSize, changeFontSize } = annotator;
  const smallerSize = TEXT_BOX_FONT_SIZES.filter((size) => size < fontSize).at(-1) ?? fontSize;
  const largerSize = TEXT_BOX_FONT_SIZES.find((size) => size > fontSize) ?? fontSize;
  const action =
    selected?.kind === 'textBox'
      ? { label: t('annotate.editText'), icon: Pencil, onPress: () => annotator.startTyping(selected) }
      : {
          label: t('annotate.addText'),
          icon: Plus,
          onPress: () => annotator.addTextBox({ x: pageSize.width / 3, y: pageSize.height / 2 }),
        };
  return (
    <Row gap="sm" style={styles.spreadRow}>
      <Row style={styles.stepper}>
        <IconButton
          icon={AArrowDown}
          label={t('annotate.smallerText')}
          disabled={smallerSize === fontSize}
          onPress={() => changeFontSize(smallerSize)}
        />
        <AppText variant="control" aria-live="polite" isCentered style={styles.fontSize}>
          {t('markup.points', { points: fontSize })}
        </AppText>
        <IconButton
          icon={AArrowUp}
          label={t('annotate.largerText')}
          disabled={largerSize === fontSize}
          onPress={() => changeFontSize(largerSize)}
        />
      </Row>
      {!isTyping && (
        <AppButton variant="plain" style={styles.action} {...action} icon={hasIcons ? action.icon : undefined} />
      )}
    </Row>
  );
}

export function AnnotateControls(props: AnnotateControlsProps): ReactElement {
  const { documentId, annotator } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { tool, selected, isTyping, hasNoText } = annotator;
  const { contentWidth, hasLargeText } = useLayout();
  const hasIcons = contentWidth >= MIN_WIDTH_FOR_TOOL_ICONS && !hasLargeText;
  return (
    <Column gap="sm">
      {hasNoText && !isTyping && <InlineBanner message={t('annotate.noText')} />}
      {selected?.kind === 'textBox' && <MissingGlyphWarning text={selected.text} />}
      {!isTyping && (
        <Row>
          <SegmentedPicker
            label={t('annotate.tool')}
            segments={[
              {
                value: 'highlight',
                label: t('tools.names.highlight'),
                icon: hasIcons ? Highlighter : undefined,
                disabled: hasNoText,
              },
              { value: 'textBox', label: t('tools.names.textBox'), icon: hasIcons ? Type : undefined },
            ]}
            value={tool}
            onValueChange={annotator.changeTool}
            style={styles.tools}
          />
          <UndoRedoButtons documentId={documentId} />
        </Row>
      )}
      <Row style={styles.spreadRow}>
        <ColorPicker
          palette={tool === 'highlight' ? HIGHLIGHT_COLORS : TEXT_COLORS}
          value={annotator.color}
          onValueChange={annotator.changeColor}
        />
        <IconButton
          icon={Trash}
          label={t('actions.delete')}
          color="dangerSolid"
          disabled={!selected}
          onPress={annotator.deleteSelected}
        />
      </Row>
      {tool === 'textBox' ? (
        <TextControls {...props} hasIcons={hasIcons} />
      ) : (
        <Row style={styles.hint}>
          <AppText variant="footnote" color="contentSecondary">
            {t('annotate.highlightHint')}
          </AppText>
        </Row>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tools: { flex: 1, marginRight: SPACING.xs },
  spreadRow: { justifyContent: 'space-between' },
  stepper: { borderRadius: RADII.field, backgroundColor: colors.surfaceMuted },
  fontSize: { minWidth: MIN_TOUCH_SIZE },
  action: { flexShrink: 1 },
  hint: { minHeight: MIN_TOUCH_SIZE },
}));
