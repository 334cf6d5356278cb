import type { ReactElement } from 'react';
import { Text } from 'react-native';

export interface MatchTextProps {
  children: string;
}

/** Marks a search match inside a `Text` in the book face, by weight as well as by colour. */
export function MatchText({ children }: MatchTextProps): ReactElement {
  return <Text className="bg-star/25 font-serif-semibold">{children}</Text>;
}
