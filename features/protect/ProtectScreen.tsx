import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '@/hooks/navigation';
import { useDocument } from '@/hooks/useDocument';
import { RemovePasswordForm } from './RemovePasswordForm';
import { SetPasswordForm } from './SetPasswordForm';

export function ProtectScreen({ route, navigation }: ScreenProps<'Protect'>): ReactElement {
  const document = useDocument(route.params.documentId);
  // The opposite form must not appear while the screen slides away after a success.
  const [wasProtected] = useState(document.requiresPassword);
  const Form = wasProtected ? RemovePasswordForm : SetPasswordForm;
  return <Form document={document} onDone={navigation.goBack} />;
}
