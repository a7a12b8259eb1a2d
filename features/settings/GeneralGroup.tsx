import FolderDown from 'lucide-react-native/icons/folder-down';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '@/components/Card';
import { PreferenceRow } from '@/components/PreferenceRow';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { SPACING } from '@/constants/theme';
import { LANGUAGE_NAMES } from '@/domain/languages';
import { APPEARANCES } from '@/domain/preferences';
import { useAppNavigation } from '@/hooks/navigation';
import { useAction } from '@/hooks/useAction';
import { useLibraryContents } from '@/hooks/useDocument';
import { useDocumentSharing } from '@/hooks/useDocumentSharing';
import { usePreferences, usePreferencesUpdater } from '@/hooks/usePreferences';
import { useServices } from '@/hooks/useServices';
import { FileManagerRow } from './FileManagerRow';

export function GeneralGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { desktopShell } = useServices();
  const { language, appearance } = usePreferences();
  const updatePreferences = usePreferencesUpdater();
  const { documents, missingIds } = useLibraryContents();
  const { saveDocumentsToFiles } = useDocumentSharing();
  const presentDocuments = documents.filter(({ id }) => !missingIds.includes(id));
  const [startExport, isExporting] = useAction(() => saveDocumentsToFiles(presentDocuments));
  return (
    <RowCard>
      <PreferenceRow
        icon={Languages}
        color="brandSolid"
        title={t('settings.language')}
        value={language ? LANGUAGE_NAMES[language] : t('settings.deviceLanguage')}
        onPress={() => navigation.navigate('Language')}
      />
      <PreferenceRow icon={SunMoon} color="brandSolid" title={t('settings.appearance')}>
        <SegmentedPicker
          label={t('settings.appearance')}
          segments={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
          value={appearance}
          onValueChange={(value) => updatePreferences({ appearance: value })}
          style={{ marginVertical: SPACING.xs, marginLeft: 'auto' }}
        />
      </PreferenceRow>
      {desktopShell && <FileManagerRow shell={desktopShell} />}
      <PreferenceRow
        icon={FolderDown}
        color="brandSolid"
        title={t('settings.exportAll')}
        disabled={isExporting || presentDocuments.length === 0}
        onPress={startExport}
      />
      <PreferenceRow
        icon={Info}
        color="brandSolid"
        title={t('settings.about')}
        onPress={() => navigation.navigate('About')}
      />
    </RowCard>
  );
}
