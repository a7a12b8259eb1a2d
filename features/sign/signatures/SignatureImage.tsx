import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PreviewImage } from '@/components/page/PageImage';
import { useServices } from '@/hooks/useServices';
import { getSignatureLibrary, type SavedSignature } from '@/services/signing/SignatureLibrary';

/** Fits the signature inside its parent's padding. The ink is dark, so the parent must be light in both themes. */
export function SignatureImage({ signature }: { signature: SavedSignature }): ReactElement {
  const uri = getSignatureLibrary(useServices()).getImageUri(signature);
  return (
    <View style={{ flex: 1, pointerEvents: 'none' }}>
      <PreviewImage key={signature.id} uri={uri} contentFit="contain" />
    </View>
  );
}
