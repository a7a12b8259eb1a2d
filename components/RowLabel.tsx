import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/theme';
import { AppText } from './AppText';
import { Column } from './Stack';

interface RowLabelProps {
  title: string;
  description?: string;
  color?: ColorName;
}

/** The title and description that fill the middle of a row. */
export function RowLabel({ title, description, color }: RowLabelProps): ReactElement {
  return (
    <Column isFlexible>
      <AppText variant="rowTitle" color={color}>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="footnote" color="contentSecondary">
          {description}
        </AppText>
      )}
    </Column>
  );
}
