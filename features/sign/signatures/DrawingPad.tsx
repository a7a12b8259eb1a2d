import Eraser from 'lucide-react-native/icons/eraser';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { Column } from '@/components/Stack';
import { LIGHT_THEME, RADII, SPACING } from '@/constants/theme';
import type { Stroke } from '@/domain/security/strokes';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import type { SignaturePadHandle } from '@/services/signing/SignaturePad';

interface DrawingPadProps {
  hasStrokes: boolean;
  onStrokesChange: (strokes: Stroke[]) => void;
}

const MAX_PAD_HEIGHT = 280;
/** The screen does not scroll while drawing, so the pad must leave room for Clear. */
const MAX_WINDOW_HEIGHT_FRACTION = 0.42;

export function DrawingPad({ hasStrokes, onStrokesChange }: DrawingPadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { SignaturePad } = useServices();
  const padRef = useRef<SignaturePadHandle>(null);
  const height = Math.min(MAX_PAD_HEIGHT, useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION);
  return (
    <Column gap="md">
      <View role="group" aria-label={t('newSignature.pad')} style={[styles.paper, { height }]}>
        <View style={styles.baseline}>
          <AppText variant="footnote" isCentered selectable={false} style={[styles.hint, hasStrokes && { opacity: 0 }]}>
            {t('newSignature.padHint')}
          </AppText>
        </View>
        <SignaturePad ref={padRef} onStrokesChange={onStrokesChange} />
      </View>
      <AppButton
        label={t('actions.clear')}
        icon={Eraser}
        variant="neutral"
        disabled={!hasStrokes}
        onPress={() => padRef.current?.clearStrokes()}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  paper: {
    overflow: 'hidden',
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.outlineSubtle,
    backgroundColor: colors.paper,
  },
  baseline: {
    position: 'absolute',
    top: '70%',
    left: SPACING.xl,
    right: SPACING.xl,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderColor: LIGHT_THEME.colors.outlineStrong,
  },
  hint: { color: LIGHT_THEME.colors.contentSecondary },
}));
