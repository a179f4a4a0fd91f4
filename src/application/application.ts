import { DEFAULT_SETTINGS } from '@/domain/settings';

import { createAssessmentService } from './assessment-service';
import { createRestore } from './backup/restore';
import { loadCalibrationService } from './calibration-service';
import { createDataVersion } from './data-version';
import { createExporter } from './export/exporter';
import { createNotices } from './notices';
import type { Services } from './ports/services';
import type { SessionChanges, Storage } from './ports/storage';
import { createProtectorCheckService } from './protector-check-service';
import { createSessionHeader } from './recording/create-session-header';
import { createLevelMonitor } from './recording/level-monitor';
import { createMicrophone } from './recording/microphone';
import { createRecorder } from './recording/recorder';
import { recoverSessions } from './sessions/recover-sessions';
import { createSessionLibrary } from './sessions/session-library';
import { createSessionWriter } from './sessions/session-writer';
import { createUnsavedSessions } from './sessions/unsaved-sessions';
import { loadSettingsService } from './settings-service';

export type Application = Awaited<ReturnType<typeof createApplication>>;

async function createApplication(services: Services, storage: Storage) {
  const settings = await loadSettingsService(storage.settings);
  const calibration = await loadCalibrationService(storage.calibrations, settings, services);
  const dataVersion = createDataVersion();
  const notices = createNotices();
  const writer = createSessionWriter(storage.sessions);
  const unsavedSessions = createUnsavedSessions(storage, services.storageProvider, writer);
  const library = createSessionLibrary({ storage, writer, unsavedSessions, dataVersion });
  const assessments = createAssessmentService({
    repository: storage.assessments,
    library,
    dataVersion,
    services,
  });
  const microphone = createMicrophone(services);
  const recorder = createRecorder({
    services,
    microphone,
    writer,
    library,
    notices,
    createHeader: (setup) =>
      createSessionHeader(
        setup,
        settings.store.getState(),
        calibration.store.getState().calibration,
        services,
      ),
  });
  const levelMonitor = createLevelMonitor(microphone, recorder);
  const restore = createRestore(services, async (onProgress) => {
    const addedCounts = await storage.mergeImportedBackup(onProgress);
    await settings.reloadSettings();
    dataVersion.increment();
    return addedCounts;
  });

  await recoverSessions({ storage, library, device: services.device, notices });
  // Exports that cannot be deleted must not prevent the launch.
  await services.fileStore.deleteAllFiles().catch(() => undefined);

  /** Returns the app to its first launch. A recording in progress is stopped and deleted too. */
  async function deleteAllData(): Promise<void> {
    await recorder.stop();
    await services.fileStore.deleteAllFiles();
    await writer.runDeletion(storage.deleteAllData);
    notices.store.setState({ notices: [] });
    calibration.store.setState({ calibration: null });
    settings.store.setState(DEFAULT_SETTINGS);
    dataVersion.increment();
  }

  /** Resolves to the sessions that the database could not store. */
  async function close(): Promise<SessionChanges[]> {
    await recorder.stop();
    const unsavedChanges = await unsavedSessions.takeSessions();
    await storage.close();
    return unsavedChanges;
  }

  return {
    services,
    storage,
    settings,
    calibration,
    dataVersion,
    notices,
    writer,
    unsavedSessions,
    library,
    assessments,
    protectorChecks: createProtectorCheckService({
      repository: storage.protectorChecks,
      writer,
      unsavedSessions,
      dataVersion,
    }),
    recorder,
    levelMonitor,
    exporter: createExporter(services),
    restore,
    deleteAllData,
    close,
  };
}

/** Opens the database and recovers interrupted sessions. Rejects with a StorageError. */
export async function openApplication(services: Services): Promise<Application> {
  const storage = await services.storageProvider.openStorage();
  try {
    return await createApplication(services, storage);
  } catch (error) {
    await storage.close();
    throw error;
  }
}
