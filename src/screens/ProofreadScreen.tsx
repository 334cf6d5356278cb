import type { ReactElement } from 'react';

import { CorrectionsReview } from '../components/ai/CorrectionsReview';
import { ReviewFrame } from '../components/ai/ReviewFrame';
import type { RootScreenProps } from '../navigation/routes';

export function ProofreadScreen({ route }: RootScreenProps<'Proofread'>): ReactElement {
  return <ReviewFrame target={{ type: 'proofread', ...route.params }} body={CorrectionsReview} />;
}
