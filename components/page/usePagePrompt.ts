import { useTranslation } from 'react-i18next';
import { promptText } from '@/components/overlay/TextPromptSheet';
import { parsePageNumber } from '@/domain/pages/pageRanges';

interface PagePrompt {
  title: string;
  label: string;
  submitLabel: string;
  maxPageNumber: number;
}

/** Returns a function that asks for a page number. It resolves to the page's index, or to undefined if cancelled. */
export function usePagePrompt(): (prompt: PagePrompt) => Promise<number | undefined> {
  const { t } = useTranslation();
  return async ({ maxPageNumber, ...texts }) => {
    const rangeMessage = t('editor.numberRange', { max: maxPageNumber });
    const pageNumber = await promptText({
      ...texts,
      inputMode: 'numeric',
      getHint: () => rangeMessage,
      getError: (text) => (text !== '' && parsePageNumber(text, maxPageNumber) === null ? rangeMessage : undefined),
      submitText: async (text) => parsePageNumber(text, maxPageNumber),
    });
    return pageNumber ? pageNumber - 1 : undefined;
  };
}
