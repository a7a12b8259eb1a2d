import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { AppButton } from '@/components/AppButton';
import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { TouchArea } from '@/components/TouchArea';
import { RADII, SPACING } from '@/constants/theme';
import { MAX_SAVED_SIGNATURE_COUNT } from '@/domain/security/signature';
import { PaperOption } from '@/features/sign/signatures/PaperOption';
import { SignatureImage } from '@/features/sign/signatures/SignatureImage';
import { useSignatureCreator } from '@/features/sign/signatures/useSignatures';
import { useAppNavigation } from '@/hooks/navigation';
import { createThemedStyles } from '@/hooks/useTheme';
import type { SavedSignature } from '@/services/signing/SignatureLibrary';

interface SignaturePickerProps {
  signatures: SavedSignature[];
  selectedId: string | undefined;
  /** Shows every signature in a grid, in place of one scrolling row. */
  isGrid: boolean;
  onSelect: (signatureId: string) => void;
}

export function SignaturePicker({ signatures, selectedId, isGrid, onSelect }: SignaturePickerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const createSignature = useSignatureCreator({ offersLibrary: true });
  // The newest is selected by default, so it comes first, where it is in view.
  const options = [...signatures].reverse().map((signature) => (
    <PaperOption
      key={signature.id}
      aria-label={signature.name}
      isSelected={signature.id === selectedId}
      onPress={() => onSelect(signature.id)}
      style={isGrid ? styles.gridTile : styles.rowTile}
    >
      <SignatureImage signature={signature} />
    </PaperOption>
  ));
  const newButton = (
    <TouchArea
      aria-label={t('newSignature.title')}
      onPress={createSignature}
      style={[styles.newTile, isGrid && styles.gridTile]}
    >
      <AppIcon icon={Plus} color="brandSolid" />
      <AppText variant="control" color="brandSolid">
        {t('sign.new')}
      </AppText>
    </TouchArea>
  );
  return (
    <Column>
      <Row gap="sm" style={styles.header}>
        <AppText role="heading" variant="headline">
          {t('signatureLibrary.title')}
        </AppText>
        <AppText color="contentSecondary" style={styles.count}>
          {t('common.numberOfTotal', { number: signatures.length, total: MAX_SAVED_SIGNATURE_COUNT })}
        </AppText>
        <AppButton label={t('sign.manage')} variant="plain" onPress={() => navigation.navigate('SignatureLibrary')} />
      </Row>
      <Row gap="sm" style={isGrid && styles.grid}>
        {isGrid || options.length === 0 ? (
          options
        ) : (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            contentContainerStyle={styles.scrollerContent}
          >
            {options}
          </ScrollView>
        )}
        {newButton}
      </Row>
    </Column>
  );
}

const TILE_HEIGHT = 64;

const useStyles = createThemedStyles(({ colors }) => ({
  header: { marginTop: -SPACING.sm, marginRight: -SPACING.sm },
  count: { flexGrow: 1 },
  scroller: { flexGrow: 0, flexShrink: 1, borderRadius: RADII.field },
  scrollerContent: { gap: SPACING.sm },
  rowTile: { width: 122, height: TILE_HEIGHT },
  grid: { flexWrap: 'wrap' },
  gridTile: { flexBasis: '40%', flexGrow: 1, height: 80 },
  newTile: {
    flexGrow: 1,
    minWidth: 72,
    minHeight: TILE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.brandSolid,
  },
}));
