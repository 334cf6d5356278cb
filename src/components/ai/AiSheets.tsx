import { type ReactElement, useContext, useEffect } from 'react';

import { SheetClosingContext, useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import { type AiTarget, getTargetKey } from '../../domain/aiReview';
import { moveAiRequestToBackground } from '../../store/actions/aiActions';
import { Button, LoadingState } from '../common';
import { Sheet, type SheetProps } from '../sheets';
import { ACTION_LABELS } from './actionLabels';

export interface AiProgressSheetProps {
  target: AiTarget;
}

/** Closing or replacing this sheet leaves the request running in the background. */
export function AiProgressSheet({ target }: AiProgressSheetProps): ReactElement {
  const stores = useStores();
  const { closeSheet } = useSheet();
  const isClosing = useContext(SheetClosingContext);
  const targetKey = getTargetKey(target);

  useEffect(
    () => (isClosing ? undefined : () => moveAiRequestToBackground(stores, targetKey)),
    [isClosing, stores, targetKey],
  );

  return (
    <Sheet
      title={ACTION_LABELS[target.type].progress}
      message="You don’t have to wait. We’ll tell you when it’s ready."
    >
      <LoadingState message="This can take up to half a minute" />
      <Button variant="neutral" label="Keep working" onPress={closeSheet} />
    </Sheet>
  );
}

export function AiMessageSheet(props: Pick<SheetProps, 'title' | 'message'>): ReactElement {
  return (
    <Sheet {...props}>
      <Button label="OK" className="mt-2" onPress={useSheet().closeSheet} />
    </Sheet>
  );
}
