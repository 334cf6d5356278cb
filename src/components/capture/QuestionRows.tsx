import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { QuestionEntry, QuestionSection } from '../../questions/questionSections';
import { AppText, Button, Caption, Icon, type IconProps, ListRow, ProgressBar, WrappingRow } from '../common';

const STATUS_STYLES: Record<QuestionEntry['status'], { icon: IconProps; label?: string }> = {
  answered: { icon: { name: 'checkmark-circle', color: 'success' }, label: 'Answered' },
  skipped: { icon: { name: 'play-skip-forward-circle-outline', color: 'warning' }, label: 'Skipped' },
  unanswered: { icon: { name: 'ellipse-outline', color: 'mutedForeground' } },
  hidden: { icon: { name: 'eye-off-outline', color: 'mutedForeground' }, label: 'Tap to bring it back' },
};

export interface QuestionRowProps {
  text: string;
  status: QuestionEntry['status'];
  onPress(): void;
}

export function QuestionRow({ text, status, onPress }: QuestionRowProps): ReactElement {
  const { icon, label } = STATUS_STYLES[status];
  return (
    <ListRow
      title={text}
      titleVariant="excerpt"
      subtitle={label}
      leading={<Icon size={22} {...icon} />}
      onPress={onPress}
    />
  );
}

export interface ThemeHeaderProps {
  section: QuestionSection;
  onToggleHidden(): void;
}

export function ThemeHeader({ section, onToggleHidden }: ThemeHeaderProps): ReactElement {
  const { label, isHidden, answeredCount, questionCount } = section;
  const actionLabel = isHidden ? 'Bring back' : 'Hide';
  return (
    <View className="gap-2 px-4 py-3">
      <WrappingRow className="-mr-3 justify-between">
        <View className="max-w-full">
          <AppText role="heading" variant="heading">
            {label}
          </AppText>
          <Caption>{isHidden ? 'This theme is hidden' : `${answeredCount} of ${questionCount} answered`}</Caption>
        </View>
        <Button
          variant="text"
          size="small"
          label={actionLabel}
          accessibilityLabel={`${actionLabel} ${label}`}
          onPress={onToggleHidden}
        />
      </WrappingRow>
      {!isHidden && <ProgressBar label={`${label} answered`} value={answeredCount} total={questionCount} />}
    </View>
  );
}
