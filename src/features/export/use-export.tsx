import { useId } from 'react';

import type { Exporter, ExportResult } from '@/application/export/exporter';
import { useOverlayHost } from '@/design-system/overlay-context';
import { useConfirm } from '@/design-system/use-confirm';
import { useApplication } from '@/features/common/application-context';
import { useOfferRecovery } from '@/features/common/recovery/use-offer-recovery';
import { useFormatter } from '@/features/common/use-formatter';

import { ExportProgress } from './export-progress';

type StartExport = (exporter: Exporter) => Promise<ExportResult>;

/**
 * Returns a function that runs an export and resolves to whether it reached the share sheet. It
 * shows progress while the file is written, and after a failure a dialog with the cause and a retry.
 */
export function useExport(): (startExport: StartExport) => Promise<boolean> {
  const { exporter } = useApplication();
  const { setLayer, removeLayer } = useOverlayHost();
  const layerId = useId();
  const confirm = useConfirm();
  const { t } = useFormatter();
  const offerRecovery = useOfferRecovery();

  return async function runExport(startExport): Promise<boolean> {
    const unsubscribe = exporter.store.subscribe(({ status }) => {
      if (status !== 'writing') return removeLayer(layerId);
      setLayer(layerId, <ExportProgress label={t('report:export.progress')} />);
    });
    const result = await startExport(exporter).finally(unsubscribe);
    if (result === 'completed' || result === 'busy') return result === 'completed';
    if (result === 'corrupt') {
      await offerRecovery(t('report:export.failed'));
      return false;
    }

    const shouldRetry = await confirm({
      title: t(result === 'storageFull' ? 'report:export.freeSpace' : 'report:export.failed'),
      message: t(`report:export.failure.${result}`),
      confirmLabel: t('retry'),
    });
    return shouldRetry && runExport(startExport);
  };
}
