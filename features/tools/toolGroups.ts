import type { LucideIcon } from 'lucide-react-native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import Crop from 'lucide-react-native/icons/crop';
import FileBadge from 'lucide-react-native/icons/file-badge';
import FileImage from 'lucide-react-native/icons/file-image';
import FileInput from 'lucide-react-native/icons/file-input';
import FileOutput from 'lucide-react-native/icons/file-output';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Images from 'lucide-react-native/icons/images';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Lock from 'lucide-react-native/icons/lock';
import Merge from 'lucide-react-native/icons/merge';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import PenLine from 'lucide-react-native/icons/pen-line';
import Repeat2 from 'lucide-react-native/icons/repeat-2';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Signature from 'lucide-react-native/icons/signature';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Stamp from 'lucide-react-native/icons/stamp';
import Target from 'lucide-react-native/icons/target';
import Trash from 'lucide-react-native/icons/trash';
import Type from 'lucide-react-native/icons/type';
import Zap from 'lucide-react-native/icons/zap';
import type { CategoryColor } from '@/constants/theme';
import type { RouteParams } from '@/hooks/navigation';
import type { Translations } from '@/locales/translations';

type DocumentRoute = 'Compress' | 'Editor' | 'Annotate' | 'Watermark' | 'PageNumbers' | 'Sign' | 'Protect' | 'Export';

/** A `route` opens at once; a `documentRoute` opens after the user has chosen a document. */
type ToolTarget =
  | { route: 'Batch' | 'Merge' | 'SignatureLibrary' | 'Certificates' | 'Convert' }
  | { [Name in DocumentRoute]: { documentRoute: Name; params?: Omit<RouteParams[Name], 'documentId'> } }[DocumentRoute];

export type Tool = ToolTarget & {
  name: keyof Translations['tools']['names'];
  icon: LucideIcon;
};

export interface ToolGroup {
  name: keyof Translations['tools']['groups'];
  icon: LucideIcon;
  color: CategoryColor;
  tools: Tool[];
}

export const TOOL_GROUPS: ToolGroup[] = [
  {
    name: 'compress',
    icon: Minimize2,
    color: 'categoryCompress',
    tools: [
      { name: 'oneTap', icon: Zap, documentRoute: 'Compress', params: { mode: 'oneTap' } },
      { name: 'presets', icon: SlidersHorizontal, documentRoute: 'Compress' },
      { name: 'targetSize', icon: Target, documentRoute: 'Compress', params: { mode: 'target' } },
      { name: 'batch', icon: Layers, route: 'Batch' },
    ],
  },
  {
    name: 'organize',
    icon: LayoutGrid,
    color: 'categoryOrganize',
    tools: [
      { name: 'merge', icon: Merge, route: 'Merge' },
      { name: 'split', icon: Scissors, documentRoute: 'Editor', params: { tool: 'split' } },
      { name: 'reorder', icon: ArrowDownUp, documentRoute: 'Editor', params: { tool: 'reorder' } },
      { name: 'rotate', icon: RotateCw, documentRoute: 'Editor', params: { tool: 'rotate' } },
      { name: 'crop', icon: Crop, documentRoute: 'Editor', params: { tool: 'crop' } },
      { name: 'extract', icon: FileOutput, documentRoute: 'Editor', params: { tool: 'extract' } },
      { name: 'delete', icon: Trash, documentRoute: 'Editor', params: { tool: 'delete' } },
    ],
  },
  {
    name: 'markUp',
    icon: PenLine,
    color: 'categoryEdit',
    tools: [
      { name: 'highlight', icon: Highlighter, documentRoute: 'Annotate', params: { tool: 'highlight' } },
      { name: 'textBox', icon: Type, documentRoute: 'Annotate', params: { tool: 'textBox' } },
      { name: 'watermark', icon: Stamp, documentRoute: 'Watermark' },
      { name: 'pageNumbers', icon: Hash, documentRoute: 'PageNumbers' },
    ],
  },
  {
    name: 'secure',
    icon: ShieldCheck,
    color: 'categorySecurity',
    tools: [
      { name: 'sign', icon: Signature, documentRoute: 'Sign' },
      { name: 'signatures', icon: PenLine, route: 'SignatureLibrary' },
      { name: 'certificates', icon: FileBadge, route: 'Certificates' },
      { name: 'password', icon: Lock, documentRoute: 'Protect' },
    ],
  },
  {
    name: 'convert',
    icon: Repeat2,
    color: 'categoryConvert',
    tools: [
      { name: 'toPdf', icon: FileInput, route: 'Convert' },
      { name: 'toText', icon: FileText, documentRoute: 'Export', params: { group: 'text' } },
      { name: 'toImages', icon: FileImage, documentRoute: 'Export', params: { group: 'pages' } },
      { name: 'extractImages', icon: Images, documentRoute: 'Export', params: { group: 'images' } },
    ],
  },
];
