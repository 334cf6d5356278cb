import { Fragment, type ReactElement } from 'react';

import type { DiffSegment } from '../../domain/textDiff';
import { AppText } from './AppText';

const CHANGE_STYLES = {
  added: { color: 'success', className: 'bg-successContainer underline' },
  removed: { color: 'danger', className: 'bg-dangerContainer line-through' },
} as const;

export interface DiffTextProps {
  segments: DiffSegment[];
}

/** Underlines added text and strikes through removed text. A screen reader hears each change named. */
export function DiffText({ segments }: DiffTextProps): ReactElement {
  const spokenText = segments.map(({ type, text }) => (type === 'same' ? text : ` (${type}: ${text}) `)).join('');
  return (
    <AppText variant="excerpt" role="note" aria-label={spokenText}>
      {segments.map(({ type, text }, index) =>
        type === 'same' ? (
          text
        ) : (
          <Fragment key={index}>
            {type === 'added' && segments[index - 1]?.type === 'removed' && ' '}
            <AppText variant="excerpt" {...CHANGE_STYLES[type]}>
              {text}
            </AppText>
          </Fragment>
        ),
      )}
    </AppText>
  );
}
