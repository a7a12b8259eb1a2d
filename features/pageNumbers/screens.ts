import { PageNumbersScreen } from './PageNumbersScreen';

export const PAGE_NUMBERS_SCREENS = { PageNumbers: PageNumbersScreen };
