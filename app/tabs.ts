import type { LucideIcon } from 'lucide-react-native';
import Files from 'lucide-react-native/icons/files';
import Settings from 'lucide-react-native/icons/settings';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentType } from 'react';
import { FilesScreen } from '@/features/files/FilesScreen';
import { SettingsScreen } from '@/features/settings/SettingsScreen';
import { ToolsScreen } from '@/features/tools/ToolsScreen';
import type { TabParams } from '@/hooks/navigation';

export interface Tab {
  name: keyof TabParams;
  icon: LucideIcon;
  component: ComponentType;
}

export const TABS: Tab[] = [
  { name: 'Files', icon: Files, component: FilesScreen },
  { name: 'Tools', icon: Wrench, component: ToolsScreen },
  { name: 'Settings', icon: Settings, component: SettingsScreen },
];
