import { usePreventRemove } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Type from 'lucide-react-native/icons/type';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { showAlert } from '@/components/overlay/AlertDialog';
import { Screen, ScreenScrollView } from '@/components/Screen';
import { HeaderAction, ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { findUnusedStem } from '@/domain/fileNames';
import { HANDWRITING_FONT_FAMILIES } from '@/domain/fonts';
import type { TypedGraphic } from '@/domain/security/signature';
import type { Stroke } from '@/domain/security/strokes';
import { useSwipeBackDisabled } from '@/hooks/useSwipeBackDisabled';
import type { ScreenProps } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { getSignatureLibrary, type SavedSignature } from '@/services/signing/SignatureLibrary';
import { DrawingPad } from './DrawingPad';
import { TypingForm } from './TypingForm';

const EMPTY_TYPED_GRAPHIC: TypedGraphic = { kind: 'typed', text: '', font: HANDWRITING_FONT_FAMILIES[0] };

export function NewSignatureScreen({ navigation }: ScreenProps<'NewSignature'>): ReactElement {
  const { t } = useTranslation();
  const library = getSignatureLibrary(useServices());
  const [kind, setKind] = useState<SavedSignature['kind']>('drawn');
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [typedGraphic, setTypedGraphic] = useState(EMPTY_TYPED_GRAPHIC);
  const [isSaved, setIsSaved] = useState(false);
  const text = typedGraphic.text.trim();
  const canSave = !isSaved && (kind === 'drawn' ? strokes.length > 0 : text !== '');

  const [startSaving, isSaving] = useAction(async () => {
    const usedNames = (await library.signatures.loadValue()).map(({ name }) => name);
    const name = findUnusedStem(kind === 'typed' ? text : t('signatureLibrary.defaultName'), usedNames);
    await library.addSignature(kind === 'typed' ? { ...typedGraphic, text } : { kind, strokes }, name);
    setIsSaved(true);
  });

  useSwipeBackDisabled();
  usePreventRemove(canSave, async ({ data }) => {
    const choice = await showAlert({
      title: t('newSignature.unsavedTitle'),
      message: t('newSignature.unsavedMessage'),
      choices: [
        { value: 'save', label: t('actions.save') },
        { value: 'discard', label: t('actions.discard'), variant: 'neutralDanger' },
      ],
    });
    if (choice === 'save') startSaving();
    if (choice === 'discard') navigation.dispatch(data.action);
  });
  // Leaves only after a render, by which time the guard above is off.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen>
      <ScreenHeader
        title={t('newSignature.title')}
        onBack={navigation.goBack}
        trailing={
          <HeaderAction label={t('actions.save')} disabled={!canSave} isBusy={isSaving} onPress={startSaving} />
        }
      />
      <ScreenScrollView scrollEnabled={kind === 'typed'}>
        <SegmentedPicker
          label={t('newSignature.method')}
          value={kind}
          segments={[
            { value: 'drawn', label: t('newSignature.draw'), icon: PenLine },
            { value: 'typed', label: t('newSignature.type'), icon: Type },
          ]}
          onValueChange={setKind}
        />
        <View aria-hidden={kind !== 'drawn'} collapsable={false} style={kind !== 'drawn' && styles.hiddenPad}>
          <DrawingPad hasStrokes={strokes.length > 0} onStrokesChange={setStrokes} />
        </View>
        {kind === 'typed' && <TypingForm graphic={typedGraphic} onGraphicChange={setTypedGraphic} />}
        <AppText variant="footnote" color="contentSecondary" isCentered>
          {t('newSignature.storageNote')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The pad's WebView holds the drawing, and iOS destroys a native view that has `display: 'none'`.
  hiddenPad: { position: 'absolute', width: '100%', height: 0, overflow: 'hidden' },
});
