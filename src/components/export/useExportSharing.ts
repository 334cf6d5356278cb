import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useStores } from '../../context/StoresContext';
import { createExportFiles, type ExportRequest } from '../../export/createExportFiles';
import { useToast } from '../../hooks/useToast';
import { resetBackupReminder } from '../../store/actions/storyActions';

export interface ExportSharing {
  /** The completed fraction while the files are being created, and otherwise null. */
  progress: number | null;
  shareExport(request: ExportRequest): void;
}

export function useExportSharing(): ExportSharing {
  const { files, share } = useServices();
  const stores = useStores();
  const { showErrorToast } = useToast();
  const [progress, setProgress] = useState(0);

  const writeMutation = useMutation({
    async mutationFn(request: ExportRequest) {
      const exportFiles = await createExportFiles({ ...request, onProgress: setProgress });
      return Promise.all(exportFiles.map(file => files.writeExportFile(file)));
    },
    onError: () => showErrorToast('Couldn’t make the files. Check that your phone has free space, then try again.'),
  });

  function recordBackup({ stories }: ExportRequest): void {
    stories
      .map(({ records }) => records.story.entity.id)
      // A story can be removed from the device while the share sheet is open.
      .filter(storyId => stores.library.getRecord(storyId))
      .forEach(storyId => resetBackupReminder(stores, storyId));
  }

  async function shareFiles(fileUrls: string[], request: ExportRequest): Promise<void> {
    try {
      // Android can report 'cancelled' after a successful share, so that outcome shows no message.
      const outcome = await share.shareFiles(fileUrls);
      if (outcome === 'shared' && request.formats.includes('json')) {
        recordBackup(request);
      }
    } catch {
      showErrorToast('Couldn’t share the files. Your writing is safe, so please try again.');
    }
  }

  return {
    progress: writeMutation.isPending ? progress : null,
    // A callback passed to `mutate` is dropped on unmount, so the share sheet never opens over another screen.
    shareExport: request => writeMutation.mutate(request, { onSuccess: shareFiles }),
  };
}
