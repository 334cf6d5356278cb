import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import { subjectNameSchema } from '../../domain/inputSchemas';
import type { Question } from '../../domain/questions';
import { Button, SegmentedControl } from '../common';
import { TextPromptSheet } from '../sheets';
import type { CardAnswers } from './useCardAnswers';

export interface AnswerSwitcherProps {
  question: Question;
  cardAnswers: CardAnswers;
}

/** Switches between a question's answers, and adds one about another person. */
export function AnswerSwitcher({ question, cardAnswers }: AnswerSwitcherProps): ReactElement {
  const { answers, answerId, selectAnswer, addAnswerAbout } = cardAnswers;
  const { showSheet } = useSheet();

  function promptForName(): void {
    showSheet(
      <TextPromptSheet
        title="Who is this one about?"
        message={question.text}
        label="Name"
        schema={subjectNameSchema}
        submitLabel="Answer again"
        onSubmit={addAnswerAbout}
      />,
    );
  }

  return (
    <>
      {answers.length > 1 && (
        <SegmentedControl
          label="Answers to this question"
          options={answers.map(({ id, subjectName }, index) => ({
            value: id,
            label: subjectName ?? `Answer ${index + 1}`,
          }))}
          value={answerId}
          onChange={selectAnswer}
        />
      )}
      {question.isRepeatable && answers.length > 0 && (
        <Button
          variant="text"
          size="small"
          icon="person-add-outline"
          label="Answer for someone else"
          className="-my-2 -ml-3 self-start"
          onPress={promptForName}
        />
      )}
    </>
  );
}
