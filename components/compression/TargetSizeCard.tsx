import Target from 'lucide-react-native/icons/target';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { CategoryIcon } from '@/components/CategoryIcon';
import { FieldError, FormField } from '@/components/FormField';
import { RowLabel } from '@/components/RowLabel';
import { Row } from '@/components/Stack';
import { ToggleSwitch } from '@/components/ToggleSwitch';
import { TouchArea } from '@/components/TouchArea';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { getFormSettings } from '@/domain/compress/form';
import { TARGET_MEGABYTES_RANGE } from '@/domain/compress/settings';
import { createThemedStyles } from '@/hooks/useTheme';
import type { CompressionFormProps } from './PresetList';

/** Common limits of upload forms and e-mail, in megabytes. */
const SUGGESTED_TARGETS = ['2', '5', '10', '25'];
const MAX_TARGET_TEXT_LENGTH = 7;

export function TargetSizeCard({ form, onChange }: CompressionFormProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const setTarget = (targetText: string): void => onChange({ targetText, hasTarget: true });
  return (
    <Card style={form.hasTarget && styles.activeCard}>
      <Row gap="md">
        <CategoryIcon icon={Target} color="categoryCompress" size={36} isTinted />
        <RowLabel title={t('compressionForm.targetTitle')} description={t('compressionForm.targetDescription')} />
        <ToggleSwitch
          label={t('compressionForm.targetTitle')}
          value={form.hasTarget}
          onValueChange={(hasTarget) => onChange({ hasTarget })}
        />
      </Row>
      <View style={styles.inputs}>
        <View style={styles.field}>
          <FormField
            label={t('compressionForm.targetField')}
            isLabelHidden
            inputMode="decimal"
            enterKeyHint="done"
            maxLength={MAX_TARGET_TEXT_LENGTH}
            selectTextOnFocus
            value={form.targetText}
            onFocus={() => onChange({ hasTarget: true })}
            onChangeText={setTarget}
            trailing={
              <AppText variant="control" color="contentSecondary" style={styles.unit}>
                {t('units.MB')}
              </AppText>
            }
          />
        </View>
        <View style={styles.chips}>
          {SUGGESTED_TARGETS.map((text) => {
            const isSelected = form.hasTarget && text === form.targetText;
            return (
              <TouchArea
                key={text}
                onPress={() => setTarget(text)}
                style={[styles.chip, isSelected && styles.selectedChip]}
              >
                <AppText variant="control" color={isSelected ? 'brandSolid' : 'contentPrimary'} isCentered>
                  {text} {t('units.MB')}
                </AppText>
              </TouchArea>
            );
          })}
        </View>
      </View>
      {getFormSettings(form) === null && (
        <FieldError message={t('compressionForm.targetRange', { ...TARGET_MEGABYTES_RANGE })} />
      )}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  activeCard: { borderColor: colors.brandSolid, boxShadow: `0 0 0 1px ${colors.brandSolid}` },
  inputs: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  field: { flexGrow: 1, flexBasis: 96 },
  unit: { flexShrink: 0, marginLeft: -SPACING.sm, marginRight: SPACING.md },
  chips: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: SPACING.xs },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  selectedChip: { borderColor: colors.brandSolid, backgroundColor: colors.brandSubtle },
}));
