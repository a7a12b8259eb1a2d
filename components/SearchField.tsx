import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SPACING } from '@/constants/theme';
import { AppIcon } from './AppIcon';
import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';

export function SearchField(props: FormFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChangeText } = props;
  return (
    <FormField
      role="searchbox"
      isLabelHidden
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={
        <View style={{ marginLeft: SPACING.md, marginRight: -SPACING.xs }}>
          <AppIcon icon={Search} color="brandSolid" size={20} />
        </View>
      }
      trailing={
        Boolean(value) && (
          <IconButton
            icon={CircleX}
            label={t('actions.clear')}
            color="contentSecondary"
            onPress={() => onChangeText?.('')}
          />
        )
      }
      {...props}
    />
  );
}
