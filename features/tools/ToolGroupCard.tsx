import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { Row } from '@/components/Stack';
import { TouchArea } from '@/components/TouchArea';
import { BREAKPOINTS } from '@/constants/layout';
import { SPACING } from '@/constants/theme';
import { useLayout } from '@/hooks/useLayout';
import type { Tool, ToolGroup } from './toolGroups';

interface ToolGroupCardProps {
  group: ToolGroup;
  onToolPress: (tool: Tool) => void;
}

export function ToolGroupCard({ group, onToolPress }: ToolGroupCardProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, hasLargeText } = useLayout();
  const columnCount = (contentWidth >= BREAKPOINTS.regular ? 4 : 3) - (hasLargeText ? 1 : 0);
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <CategoryIcon icon={group.icon} color={group.color} size={24} />
        <AppText role="heading" variant="rowTitle">
          {t(`tools.groups.${group.name}`)}
        </AppText>
      </Row>
      <View style={styles.grid}>
        {group.tools.map((tool) => (
          <TouchArea
            key={tool.name}
            onPress={() => onToolPress(tool)}
            style={[styles.tool, { width: `${100 / columnCount}%` }]}
          >
            <CategoryIcon icon={tool.icon} color={group.color} size={44} isTinted />
            <AppText variant="label" isCentered>
              {t(`tools.names.${tool.name}`)}
            </AppText>
          </TouchArea>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -10 },
  tool: { alignItems: 'center', gap: 6, paddingHorizontal: 1 },
});
