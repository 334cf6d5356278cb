import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { AppText, Caption, Card, Icon, WrappingRow } from '../common';
import { ProseEditor, type ProseEditorProps } from '../editor/ProseEditor';
import { SaveIndicator } from '../editor/SaveIndicator';
import { SyncNotice } from '../sync/SyncNotice';

const COMPACT_PROMPT_PROPS = { variant: 'heading', numberOfLines: 3, maxFontSizeMultiplier: 1.2 } as const;

export interface QuestionCardProps extends Pick<ProseEditorProps, 'createEntity' | 'autoFocus'> {
  storyId: string;
  answerId: string;
  prompt: string;
  hint?: string;
  hasText: boolean;
  /** Badges and buttons above the question. */
  header?: ReactNode;
  /** Shown between the hint and the editor. */
  children?: ReactNode;
}

/** A question above the editor of its answer. With the keyboard up, only those two remain. */
export function QuestionCard({
  storyId,
  answerId,
  prompt,
  hint,
  hasText,
  header,
  children,
  ...editorProps
}: QuestionCardProps): ReactElement {
  const isCompact = useIsKeyboardVisible();
  return (
    <Card className="grow gap-3 px-5 py-4">
      {!isCompact && header}
      <AppText role="heading" variant="title" {...(isCompact && COMPACT_PROMPT_PROPS)}>
        {prompt}
      </AppText>
      {!isCompact && (
        <>
          {hint !== undefined && <Caption>{hint}</Caption>}
          {children}
          <SyncNotice storyId={storyId} entityId={answerId} />
        </>
      )}
      <View className="h-px bg-border" />
      <ProseEditor entityId={answerId} label="Your answer" placeholder="Start anywhere…" {...editorProps} />
      {!isCompact && (
        <WrappingRow className="justify-between">
          <View className="max-w-full flex-row items-center gap-1.5">
            <Icon name="mic-outline" size={16} color="mutedForeground" />
            <Caption className="shrink">Speak with the keyboard mic</Caption>
          </View>
          <SaveIndicator hasText={hasText} />
        </WrappingRow>
      )}
    </Card>
  );
}
