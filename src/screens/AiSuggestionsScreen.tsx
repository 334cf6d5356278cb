import type { ReactElement } from 'react';

import { ChaptersReview } from '../components/ai/ChaptersReview';
import { QuestionsReview } from '../components/ai/QuestionsReview';
import { ReviewFrame } from '../components/ai/ReviewFrame';
import type { RootScreenProps } from '../navigation/routes';

export function AiSuggestionsScreen({ route: { params } }: RootScreenProps<'AiSuggestions'>): ReactElement {
  return <ReviewFrame target={params} body={params.type === 'suggestStructure' ? ChaptersReview : QuestionsReview} />;
}
