import type { ProseSize } from '../store/preferenceStores';
import { useSetting } from './useSetting';

const SIZE_CLASSES: Record<ProseSize, string> = {
  small: 'text-prose-small',
  medium: 'text-prose-medium',
  large: 'text-prose-large',
  extraLarge: 'text-prose-extraLarge',
};

/** The classes of the writer's own words, at the size chosen in Account. */
export function useProseClass(): string {
  return `font-serif text-foreground ${SIZE_CLASSES[useSetting('proseSize')]}`;
}
