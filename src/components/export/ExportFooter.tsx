import type { ReactElement } from 'react';

import { formatCount } from '../../domain/format';
import { countExportFiles, type ExportRequest } from '../../export/createExportFiles';
import { Button, ProgressBar, ScreenFooter } from '../common';
import { useExportSharing } from './useExportSharing';

export interface ExportFooterProps {
  request: ExportRequest;
}

export function ExportFooter({ request }: ExportFooterProps): ReactElement {
  const { progress, shareExport } = useExportSharing();
  const fileCount = countExportFiles(request);
  const idleLabel = fileCount > 0 ? `Share ${formatCount(fileCount, 'file')}` : 'Choose a format';
  return (
    <ScreenFooter>
      {progress !== null && <ProgressBar label="Export progress" value={progress} total={1} />}
      <Button
        icon="share-outline"
        label={progress === null ? idleLabel : 'Preparing…'}
        isLoading={progress !== null}
        isDisabled={fileCount === 0}
        onPress={() => shareExport(request)}
      />
    </ScreenFooter>
  );
}
