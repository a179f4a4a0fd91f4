import { router } from 'expo-router';
import { useState } from 'react';

import { ActionSheet } from '@/design-system/action-sheet';
import { Button } from '@/design-system/button';
import { ButtonRow } from '@/design-system/button-row';
import { StickyActionBar } from '@/design-system/sticky-action-bar';
import { useIsStacked } from '@/design-system/use-is-stacked';
import type { Session } from '@/domain/session/session';
import { useFormatter } from '@/features/common/use-formatter';
import { useCsvExport } from '@/features/export/use-csv-export';

export function ExportBar({ session }: { session: Session }) {
  const { t } = useFormatter();
  const { exportEvents, exportSamples } = useCsvExport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Stacked buttons would take a quarter of a small screen, so they lose their icons instead.
  const hasIcons = !useIsStacked();

  return (
    <StickyActionBar>
      <ButtonRow canStack={false}>
        <Button
          variant="secondary"
          icon={hasIcons ? 'csv' : undefined}
          label={t('detail:export.csv')}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          icon={hasIcons ? 'pdf' : undefined}
          label={t('detail:export.pdf')}
          onPress={() => router.push(`/session/${session.id}/report`)}
        />
      </ButtonRow>
      <ActionSheet
        isVisible={isSheetOpen}
        title={t('detail:export.csv')}
        onClose={() => setIsSheetOpen(false)}
        actions={[
          {
            icon: 'mark',
            label: t('detail:events.title'),
            caption: t('detail:export.eventsCaption'),
            onPress: () => exportEvents(session),
          },
          {
            icon: 'chart',
            label: t('detail:export.samples'),
            caption: t('detail:export.samplesCaption'),
            onPress: () => exportSamples(session),
          },
        ]}
      />
    </StickyActionBar>
  );
}
