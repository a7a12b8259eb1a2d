import Check from 'lucide-react-native/icons/check';
import Focus from 'lucide-react-native/icons/focus';
import Pointer from 'lucide-react-native/icons/pointer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppIcon } from '@/components/AppIcon';
import type { CaptureStatus } from '@/domain/scan/autoCapture';
import { HintPill } from '@/features/scanner/HintPill';
import { CountdownRing } from './CountdownRing';

const HINT_ICONS = { searching: ScanLine, focusing: Focus, captured: Check, manual: Pointer };
const ICON_SIZE = 18;

interface CaptureHintProps {
  status: CaptureStatus;
  isAutomatic: boolean;
  stableSinceMs: number | null;
}

function getHintName(status: CaptureStatus, isAutomatic: boolean): keyof typeof HINT_ICONS | 'steadying' {
  if (status !== 'steadying' && status !== 'ready') return status;
  return isAutomatic ? 'steadying' : 'manual';
}

export function CaptureHint({ status, isAutomatic, stableSinceMs }: CaptureHintProps): ReactElement {
  const { t } = useTranslation();
  const hintName = getHintName(status, isAutomatic);
  const icon =
    hintName === 'steadying' ? (
      <CountdownRing stableSinceMs={stableSinceMs} size={ICON_SIZE} strokeWidth={3} />
    ) : (
      <AppIcon icon={HINT_ICONS[hintName]} color="categoryScan" size={ICON_SIZE} />
    );
  return <HintPill icon={icon} message={t(`scan.hints.${hintName}`)} />;
}
