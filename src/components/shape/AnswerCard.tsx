import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { getAnswerHeading } from '../../domain/answers';
import type { Answer } from '../../domain/entities';
import { Card, Icon } from '../common';
import { AnswerSummary } from '../story/AnswerSummary';

export interface AnswerCardProps {
  answer: Answer;
  isStarred: boolean;
  onToggleStar(): void;
}

export function AnswerCard({ answer, isStarred, onToggleStar }: AnswerCardProps): ReactElement {
  const { navigate } = useNavigation();
  const starScale = useSharedValue(1);
  const starStyle = useAnimatedStyle(() => ({ transform: [{ scale: starScale.value }] }));

  function handleStarPress(): void {
    starScale.set(withSequence(withTiming(isStarred ? 0.8 : 1.4, { duration: 90 }), withSpring(1, { duration: 200 })));
    onToggleStar();
  }

  return (
    <Card className="flex-row items-start">
      <Pressable
        role="button"
        onPress={() => navigate('Answer', { storyId: answer.storyId, answerId: answer.id })}
        className="flex-1 py-4 pl-4 active:opacity-60"
      >
        <AnswerSummary answer={answer} />
      </Pressable>
      <Pressable
        role="checkbox"
        aria-label={`Key moment: ${getAnswerHeading(answer)}`}
        aria-checked={isStarred}
        onPress={handleStarPress}
        className="h-14 w-14 items-center justify-center"
      >
        <Animated.View style={starStyle}>
          <Icon name={isStarred ? 'star' : 'star-outline'} size={26} color={isStarred ? 'star' : 'mutedForeground'} />
        </Animated.View>
      </Pressable>
    </Card>
  );
}
