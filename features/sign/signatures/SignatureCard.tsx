import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { promptText } from '@/components/overlay/TextPromptSheet';
import { RowLabel } from '@/components/RowLabel';
import { Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { MAX_SIGNATURE_TEXT_LENGTH } from '@/domain/security/signature';
import { DeleteButton } from '@/features/sign/DeleteButton';
import { useAction } from '@/hooks/useAction';
import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { createThemedStyles } from '@/hooks/useTheme';
import { getSignatureLibrary, type SavedSignature } from '@/services/signing/SignatureLibrary';
import { SignatureImage } from './SignatureImage';

export function SignatureCard({ signature }: { signature: SavedSignature }): ReactElement {
  const { t } = useTranslation();
  const { formatRecentDate } = useFormatters();
  const styles = useStyles();
  const library = getSignatureLibrary(useServices());
  const { name, kind, createdAt } = signature;

  const [startRenaming] = useAction(() =>
    promptText({
      title: t('signatureLibrary.renameTitle'),
      label: t('signatureLibrary.name'),
      submitLabel: t('actions.rename'),
      initialText: name,
      maxLength: MAX_SIGNATURE_TEXT_LENGTH,
      submitText: (newName) => library.renameSignature(signature.id, newName),
    }),
  );

  return (
    <RowCard dividerInset={0} style={styles.card}>
      <View style={styles.paper}>
        <SignatureImage signature={signature} />
      </View>
      <Row style={styles.footer}>
        <RowLabel title={name} description={t(`signatureLibrary.${kind}`, { date: formatRecentDate(createdAt) })} />
        <IconButton
          icon={Pencil}
          label={t('signatureLibrary.rename', { name })}
          color="contentSecondary"
          onPress={startRenaming}
        />
        <DeleteButton
          name={name}
          consequence={t('signatureLibrary.deleteMessage')}
          deleteItem={() => library.deleteSignature(signature)}
        />
      </Row>
    </RowCard>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { overflow: 'hidden' },
  paper: { height: 104, paddingVertical: SPACING.lg, paddingHorizontal: SPACING.xxl, backgroundColor: colors.paper },
  footer: { paddingVertical: SPACING.sm, paddingLeft: SPACING.lg, paddingRight: SPACING.xs },
}));
