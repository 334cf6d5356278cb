import { type ReactElement, useMemo, useState } from 'react';

import type { TextVersion } from '../../domain/history';
import { diffTexts, shortenUnchangedSegments } from '../../domain/textDiff';
import { AppText, Button, Caption, Card, DiffText, ScreenBody, ScreenFooter, SegmentedControl } from '../common';

type PreviewMode = 'differences' | 'text';

const MODE_OPTIONS: { value: PreviewMode; label: string }[] = [
  { value: 'differences', label: 'Differences' },
  { value: 'text', label: 'Whole text' },
];

export interface VersionPreviewProps {
  version: TextVersion;
  currentText: string;
  onRestore(): void;
}

export function VersionPreview({ version, currentText, onRestore }: VersionPreviewProps): ReactElement {
  const [mode, setMode] = useState<PreviewMode>('differences');
  const segments = useMemo(
    () => shortenUnchangedSegments(diffTexts(currentText, version.text)),
    [currentText, version],
  );
  const isCurrent = version.text === currentText;
  return (
    <>
      <ScreenBody>
        {!isCurrent && <SegmentedControl label="Show" options={MODE_OPTIONS} value={mode} onChange={setMode} />}
        {mode === 'differences' && !isCurrent ? (
          <>
            <Caption className="px-1">
              Restoring brings back the underlined words and takes out the crossed-out ones.
            </Caption>
            <Card>
              <DiffText segments={segments} />
            </Card>
          </>
        ) : (
          <Card>
            <AppText selectable variant="excerpt">
              {version.text}
            </AppText>
          </Card>
        )}
      </ScreenBody>
      <ScreenFooter>
        <Caption className="text-center">
          {isCurrent ? 'This is what you have now.' : 'What you have now stays in History.'}
        </Caption>
        <Button label="Restore this version" isDisabled={isCurrent} onPress={onRestore} />
      </ScreenFooter>
    </>
  );
}
