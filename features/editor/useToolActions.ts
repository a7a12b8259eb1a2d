import { StackActions } from '@react-navigation/native';
import Hash from 'lucide-react-native/icons/hash';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Lock from 'lucide-react-native/icons/lock';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Share from 'lucide-react-native/icons/share';
import Signature from 'lucide-react-native/icons/signature';
import Stamp from 'lucide-react-native/icons/stamp';
import { useTranslation } from 'react-i18next';
import { useAppNavigation, type RouteName } from '@/hooks/navigation';
import type { EditorAction } from './editorAction';

const TOOLS = [
  { route: 'Compress', icon: Minimize2, iconColor: 'categoryCompress' },
  { route: 'Sign', icon: Signature, iconColor: 'categorySecurity' },
  { route: 'Annotate', icon: Highlighter, iconColor: 'categoryEdit' },
  { route: 'Watermark', icon: Stamp, iconColor: 'categoryEdit' },
  { route: 'PageNumbers', icon: Hash, iconColor: 'categoryEdit' },
  { route: 'Protect', icon: Lock, iconColor: 'categorySecurity' },
  { route: 'Export', icon: Share, iconColor: 'categoryConvert' },
] as const;

/** The tools that work on the whole document, Compress first. `activeRoute` is the one open beside the Editor. */
export function useToolActions(documentId: string, activeRoute: RouteName | undefined): EditorAction[] {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return TOOLS.map(({ route, ...appearance }) => ({
    ...appearance,
    label: t(`editor.tools.${route}`),
    fullLabel: route === 'PageNumbers' ? t('editor.pageNumbersLabel') : undefined,
    isActive: route === activeRoute,
    onPress: () => {
      if (!activeRoute) navigation.navigate(route, { documentId });
      else if (route !== activeRoute) navigation.dispatch(StackActions.replace(route, { documentId }));
    },
  }));
}
