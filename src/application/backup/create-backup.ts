import type { Application } from '@/application/application';
import { getCurrentIsoTime } from '@/application/current-time';
import type { ExportResult } from '@/application/export/exporter';
import { createDatedName } from '@/application/export/file-name';
import type { FileType } from '@/application/ports/export';

/** The generic types let every file manager, drive and mail app receive the file. */
export const BACKUP_FILE_TYPE: FileType = {
  extension: 'sqlite',
  mimeType: 'application/octet-stream',
  uti: 'public.data',
};

/** Shares a snapshot of the database. The caller makes sure that no data is only in memory. */
export async function createBackup({
  exporter,
  storage,
  settings,
  services,
}: Application): Promise<ExportResult> {
  const lastBackupAt = getCurrentIsoTime(services.clock);
  const result = await exporter.exportFile({
    name: createDatedName(services.clock),
    qualifier: 'backup',
    fileType: BACKUP_FILE_TYPE,
    write: (file) => storage.writeSnapshot(file.path),
  });
  // The backup exists even if its date cannot be stored.
  if (result === 'completed') {
    await settings.updateSettings({ lastBackupAt }).catch(() => undefined);
  }
  return result;
}
