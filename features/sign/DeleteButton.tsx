import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/IconButton';
import { confirmAction } from '@/components/overlay/AlertDialog';
import { useAction } from '@/hooks/useAction';

interface DeleteButtonProps {
  name: string;
  /** The message of the confirmation. */
  consequence: string;
  deleteItem: () => Promise<void>;
}

/** Deletes a signature or a certificate after asking. */
export function DeleteButton({ name, consequence, deleteItem }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const [startDeleting] = useAction(async () => {
    const text = { title: t('sign.deleteTitle', { name }), message: consequence, confirmLabel: t('actions.delete') };
    if (await confirmAction({ ...text, isDestructive: true })) await deleteItem();
  });
  return <IconButton icon={Trash} label={t('sign.delete', { name })} color="dangerSolid" onPress={startDeleting} />;
}
