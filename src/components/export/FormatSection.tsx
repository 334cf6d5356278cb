import type { ReactElement } from 'react';

import { EXPORT_FORMATS, type ExportFormat } from '../../export/formats';
import { ListGroup, ListRow, type ListRowProps, SectionLabel } from '../common';

const NO_CHAPTERS_REASON = 'Available once you have a chapter';

const FORMAT_ROWS: Record<ExportFormat, ListRowProps & { disabledReason?: string }> = {
  markdown: {
    symbol: 'logo-markdown',
    title: 'Markdown',
    subtitle: 'Chapters and answers as plain text',
    disabledReason: 'Stories in Trash go only in the backup',
  },
  json: {
    symbol: 'archive-outline',
    tone: 'success',
    title: 'Backup (JSON)',
    subtitle: 'Everything, ready to restore',
  },
  word: {
    symbol: 'document-text-outline',
    tone: 'warning',
    title: 'Word',
    subtitle: 'A manuscript for an editor or printer',
    disabledReason: NO_CHAPTERS_REASON,
  },
  epub: {
    symbol: 'book-outline',
    tone: 'danger',
    title: 'E-book (EPUB)',
    subtitle: 'To read on a phone or e-reader',
    disabledReason: NO_CHAPTERS_REASON,
  },
};

export interface FormatSectionProps {
  availableFormats: ExportFormat[];
  selectedFormats: ExportFormat[];
  onToggle(format: ExportFormat): void;
}

export function FormatSection({ availableFormats, selectedFormats, onToggle }: FormatSectionProps): ReactElement {
  return (
    <>
      <SectionLabel>Formats</SectionLabel>
      <ListGroup>
        {EXPORT_FORMATS.map(format => {
          const { subtitle, disabledReason, ...rowProps } = FORMAT_ROWS[format];
          const isDisabled = !availableFormats.includes(format);
          return (
            <ListRow
              key={format}
              {...rowProps}
              subtitle={isDisabled ? disabledReason : subtitle}
              isDisabled={isDisabled}
              selection={{ role: 'checkbox', isChecked: selectedFormats.includes(format) }}
              onPress={() => onToggle(format)}
            />
          );
        })}
      </ListGroup>
    </>
  );
}
