import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { AppText } from '@/components/AppText';
import { FloatingBar } from '@/components/FloatingBar';
import { IconButton } from '@/components/IconButton';
import { useFormatters } from '@/hooks/useFormatters';
import { ZOOM_RANGE } from './usePinchZoom';

interface ZoomControlsProps {
  scale: number;
  onZoomBy: (factor: number) => void;
  style?: StyleProp<ViewStyle>;
}

const ZOOM_STEP_FACTOR = 2;

/** The buttons that do what a pinch does. */
export function ZoomControls({ scale, onZoomBy, style }: ZoomControlsProps): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <FloatingBar style={style}>
      <IconButton
        icon={Minus}
        label={t('common.zoomOut')}
        disabled={scale <= ZOOM_RANGE.min}
        onPress={() => onZoomBy(1 / ZOOM_STEP_FACTOR)}
      />
      <AppText variant="control">{formatPercent(scale * 100)}</AppText>
      <IconButton
        icon={Plus}
        label={t('common.zoomIn')}
        disabled={scale >= ZOOM_RANGE.max}
        onPress={() => onZoomBy(ZOOM_STEP_FACTOR)}
      />
    </FloatingBar>
  );
}
