import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineBanner } from '@/components/InlineBanner';
import { PageSkeleton } from '@/components/page/PagePlaceholder';
import { ToolWorkspace, useIsSideBySide } from '@/components/ToolWorkspace';
import type { SavedSignature } from '@/services/signing/SignatureLibrary';
import { PlacementCanvas } from './PlacementCanvas';
import { SignaturePicker } from './SignaturePicker';
import type { Placement } from './usePlacement';
import type { SigningTarget } from './useSigningTarget';

interface SignWorkspaceProps {
  /** Undefined while loading. */
  target: SigningTarget | undefined;
  signatures: SavedSignature[];
  placement: Placement;
  /** Controls under the signatures. */
  children: ReactNode;
}

/** The page and its controls: one above the other, or side by side where there is room. */
export function SignWorkspace({ target, signatures, placement, children }: SignWorkspaceProps): ReactElement {
  const { t } = useTranslation();
  const isSideBySide = useIsSideBySide();
  const controls = (
    <>
      <SignaturePicker
        signatures={signatures}
        selectedId={placement.placed?.signature.id}
        isGrid={isSideBySide}
        onSelect={placement.selectSignature}
      />
      {children}
      <InlineBanner icon={Clock} message={t('sign.timeNote')} />
    </>
  );
  return (
    <ToolWorkspace controls={controls}>
      {target ? <PlacementCanvas target={target} placement={placement} /> : <PageSkeleton />}
    </ToolWorkspace>
  );
}
