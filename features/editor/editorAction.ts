import type { LucideIcon } from 'lucide-react-native';
import { showMenu } from '@/components/overlay/MenuSheet';
import type { ColorName } from '@/constants/theme';

/** A button of a toolbar, or a row of a menu. */
export interface EditorAction {
  label: string;
  /** Read by screen readers, where `label` is shortened. */
  fullLabel?: string;
  icon: LucideIcon;
  iconColor?: ColorName;
  isDestructive?: boolean;
  isActive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export async function showActionMenu(title: string, actions: EditorAction[]): Promise<void> {
  const chosenAction = await showMenu(
    title,
    actions.map((action) => ({ ...action, value: action })),
  );
  chosenAction?.onPress();
}
