import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, type AppTextProps } from './AppText';

interface FileNameProps extends Omit<AppTextProps, 'children'> {
  name: string;
}

const MAX_UNSPLIT_LENGTH = 18;
/** Only an ASCII ending is split off: a split would break the shaping and order of some scripts. */
const ENDING_PATTERN = /^(.{10,}?)([ -~]{1,9})$/u;

/** One line, with the ellipsis in the middle, so that a date or suffix at the end stays visible. */
export function FileName({ name, role, variant = 'rowTitle', ...props }: FileNameProps): ReactElement {
  const text = name.replaceAll(' ', '\u00a0');
  const splitIndex =
    name.length > MAX_UNSPLIT_LENGTH ? (ENDING_PATTERN.exec(name)?.[1].length ?? name.length) : name.length;
  return (
    <View role={role} accessible={role !== undefined} style={styles.line}>
      <AppText variant={variant} numberOfLines={1} {...props}>
        {text.slice(0, splitIndex)}
      </AppText>
      <AppText variant={variant} numberOfLines={1} {...props} style={styles.ending}>
        {text.slice(splitIndex)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, overflow: 'hidden' },
  ending: { flexShrink: 0 },
});
