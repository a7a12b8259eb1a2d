import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppIcon } from '@/components/AppIcon';
import { RowLabel } from '@/components/RowLabel';
import { TouchArea } from '@/components/TouchArea';
import { SPACING } from '@/constants/theme';
import { ModalSheet } from './ModalSheet';
import { showSheet } from './overlayStore';

export interface MenuItem<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
  /** Set it on every item of a menu of options. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

function MenuRow({ item, onPress }: { item: MenuItem<unknown>; onPress: () => void }): ReactElement {
  const { label, description, icon, isSelected, isDestructive, disabled } = item;
  const color = isDestructive ? 'dangerSolid' : isSelected ? 'brandSolid' : undefined;
  return (
    <TouchArea
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <AppIcon icon={icon} color={color ?? 'contentSecondary'} />}
      <RowLabel title={label} description={description} color={color} />
      {isSelected && <AppIcon icon={Check} color="brandSolid" />}
    </TouchArea>
  );
}

/** Resolves to the chosen item's value, or to undefined if the user dismisses the menu. */
export function showMenu<Value>(title: string, items: MenuItem<Value>[]): Promise<Value | undefined> {
  return showSheet<Value>((closeSheet) => (
    <ModalSheet title={title} onClose={closeSheet}>
      <View>
        {items.map((item) => (
          <MenuRow key={item.label} item={item} onPress={() => closeSheet(item.value)} />
        ))}
      </View>
    </ModalSheet>
  ));
}

const styles = StyleSheet.create({
  row: { minHeight: 50, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
});
