import { useMemo, useState } from 'react';

import { createFormatter } from '@/application/localization/formatter';
import type { PrintDocument } from '@/application/ports/export';
import { Button } from '@/design-system/button';
import { Header } from '@/design-system/header';
import { OptionSheet } from '@/design-system/option-sheet';
import { Screen } from '@/design-system/screen';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/language';
import { useApplication } from '@/features/common/application-context';
import { goBack } from '@/features/common/go-back';
import { useFormatter } from '@/features/common/use-formatter';
import { useExport } from '@/features/export/use-export';

import { getPaper } from './paper';
import { usePlatformViews } from './platform-views';
import type { ReportContext } from './report-document';

const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

type ReportPreviewScreenProps<Data> = {
  /** Any text. It becomes the file name. */
  name: string;
  data: Data;
  /** A module-level function, called again when `data` or the language changes. */
  renderReport: (data: Data, context: ReportContext) => PrintDocument;
};

/** Shows the document that Share prints, in a language that can differ from the app's. */
export function ReportPreviewScreen<Data>({
  name,
  data,
  renderReport,
}: ReportPreviewScreenProps<Data>) {
  const { device } = useApplication().services;
  const { ReportViewer } = usePlatformViews();
  const { t, language: appLanguage } = useFormatter();
  const runExport = useExport();
  const [language, setLanguage] = useState(appLanguage);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  const paper = getPaper(device.getLocale().regionCode);
  const printDocument = useMemo(
    () => renderReport(data, { formatter: createFormatter(language), paper }),
    [renderReport, data, language, paper],
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <Header
          title={t('report:preview.title')}
          caption={LANGUAGE_NAMES[language]}
          onBack={goBack}
          action={{
            icon: 'language',
            accessibilityLabel: t('report:preview.language'),
            onPress: () => setIsLanguageSheetOpen(true),
          }}
        />
      }
      footer={
        <StickyActionBar>
          <Button
            icon="share"
            label={t('report:preview.share')}
            onPress={() => runExport((exporter) => exporter.exportPdf(name, printDocument))}
          />
        </StickyActionBar>
      }
    >
      <ReportViewer
        printDocument={printDocument}
        accessibilityLabel={t('report:preview.document')}
      />
      <OptionSheet
        title={t('report:preview.language')}
        options={LANGUAGE_OPTIONS}
        value={language}
        onSelect={setLanguage}
        isVisible={isLanguageSheetOpen}
        onClose={() => setIsLanguageSheetOpen(false)}
      />
    </Screen>
  );
}
