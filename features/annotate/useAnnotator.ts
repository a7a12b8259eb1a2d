import { useState } from 'react';
import type { Point } from '@/domain/geometry';
import { getDisplaySize } from '@/domain/pages/editedPage';
import type { PdfSource } from '@/domain/pdf';
import { findAnnotationAt, type Annotation } from '@/domain/stamp/annotations';
import { HIGHLIGHT_COLORS, TEXT_COLORS } from '@/domain/stamp/colors';
import { createHighlight, selectWords } from '@/domain/stamp/highlight';
import { DEFAULT_TEXT_BOX_FONT_SIZE, createTextBox, setFontSize } from '@/domain/stamp/textBox';
import type { PageWord } from '@/domain/view/text';
import { useAnnotationSelection, type AnnotatedPage, type AnnotationSelection } from './useAnnotationSelection';
import { usePageWords } from './usePageContents';

export type AnnotationTool = Annotation['kind'];

/** `tool`, `color` and `fontSize` are those of the selected annotation or, without one, of the next new one. */
export interface Annotator extends AnnotationSelection {
  words: PageWord[];
  hasNoText: boolean;
  tool: AnnotationTool;
  color: string;
  fontSize: number;
  changeTool(tool: AnnotationTool): void;
  changeColor(color: string): void;
  changeFontSize(fontSize: number): void;
  addHighlight(words: PageWord[]): void;
  addTextBox(point: Point): void;
  /** `tolerance` is how far, in points, the tap may miss its target. */
  handleTap(point: Point, tolerance: number): void;
}

export function useAnnotator(source: PdfSource, target: AnnotatedPage, initialTool: AnnotationTool): Annotator {
  const selection = useAnnotationSelection(target);
  const { annotations, selected, isTyping, selectAnnotation, putAnnotation, startTyping, finishTyping } = selection;
  const loadedWords = usePageWords(source, target.page);
  const [chosenTool, setChosenTool] = useState(initialTool);
  const [colors, setColors] = useState({ highlight: HIGHLIGHT_COLORS.yellow, textBox: TEXT_COLORS.black });
  const [chosenFontSize, setChosenFontSize] = useState(DEFAULT_TEXT_BOX_FONT_SIZE);
  const pageSize = getDisplaySize(target.page);
  const words = loadedWords ?? [];
  const hasNoText = loadedWords?.length === 0;
  const tool = selected?.kind ?? (hasNoText ? 'textBox' : chosenTool);

  const addHighlight = (selectedWords: PageWord[]): void => {
    selectAnnotation(undefined);
    if (selectedWords.length > 0) putAnnotation(createHighlight(selectedWords, selected?.color ?? colors.highlight));
  };
  const addTextBox = (point: Point): void =>
    startTyping(createTextBox(point, { fontSize: chosenFontSize, color: colors.textBox }, pageSize));

  return {
    ...selection,
    words,
    hasNoText,
    tool,
    color: selected?.color ?? colors[tool],
    fontSize: selected?.kind === 'textBox' ? selected.fontSize : chosenFontSize,
    addHighlight,
    addTextBox,
    changeTool: (nextTool) => {
      setChosenTool(nextTool);
      selectAnnotation(undefined);
    },
    changeColor: (color) => {
      setColors({ ...colors, [tool]: color });
      if (selected && selected.color !== color) putAnnotation({ ...selected, color });
    },
    changeFontSize: (fontSize) => {
      setChosenFontSize(fontSize);
      if (selected?.kind === 'textBox') putAnnotation(setFontSize(selected, fontSize, pageSize));
    },
    handleTap: (point, tolerance) => {
      const tapped = findAnnotationAt(annotations, point, tolerance);
      if (isTyping) finishTyping();
      else if (tapped || selected) selectAnnotation(tapped);
      else if (tool === 'textBox') addTextBox(point);
      else addHighlight(selectWords(words, point, point, 0));
    },
  };
}
