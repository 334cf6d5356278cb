import type { ReactElement } from 'react';

import type { ButtonProps } from '../common';

export interface AiActionButtonProps extends Pick<ButtonProps, 'variant' | 'size' | 'className'> {
  type: 'suggestStructure' | 'findGaps' | 'suggestQuestions' | 'proofread';
  storyId: string;
  chapterId?: string;
}

export function AiActionButton(_props: AiActionButtonProps): ReactElement | null {
  return null;
}
