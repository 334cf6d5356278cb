import { moveItem } from '../../domain/ordering';
import type { MenuSheetProps } from '../sheets';

/** Builds the "Move up" and "Move down" items that apply to `entityId` among `siblings`. */
export function buildMoveItems(
  siblings: { id: string }[],
  entityId: string,
  onArrange: (orderedIds: string[]) => void,
): MenuSheetProps['items'] {
  const ids = siblings.map(sibling => sibling.id);
  const index = ids.indexOf(entityId);
  const moveBy = (offset: number): void => onArrange(moveItem(ids, index, index + offset));
  return [
    index > 0 && { symbol: 'arrow-up', title: 'Move up', onPress: () => moveBy(-1) },
    index < ids.length - 1 && { symbol: 'arrow-down', title: 'Move down', onPress: () => moveBy(1) },
  ];
}
