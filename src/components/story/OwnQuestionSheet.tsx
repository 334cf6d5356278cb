import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useStores } from '../../context/StoresContext';
import { questionSchema } from '../../domain/inputSchemas';
import { useStoryLimit } from '../../hooks/useStoryLimit';
import { createAnswer } from '../../store/actions/answerActions';
import { TextPromptSheet } from '../sheets';

export interface OwnQuestionSheetProps {
  storyId: string;
  /** Links the answer to this chapter. */
  chapterId?: string;
}

export function OwnQuestionSheet({ storyId, chapterId }: OwnQuestionSheetProps): ReactElement {
  const stores = useStores();
  const navigation = useNavigation();
  const checkLimit = useStoryLimit(storyId);

  function addQuestion(customPrompt: string): void {
    if (checkLimit('answer')) {
      const answerId = createAnswer(stores, { storyId, chapterId, customPrompt, source: chapterId ? 'gap' : 'bank' });
      navigation.navigate('Answer', { storyId, answerId });
    }
  }

  return (
    <TextPromptSheet
      title="Your own question"
      message="What do you wish someone would ask you?"
      label="Question"
      schema={questionSchema}
      submitLabel="Answer it"
      onSubmit={addQuestion}
    />
  );
}
