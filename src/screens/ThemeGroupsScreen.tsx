import { type ReactElement, useState } from 'react';

import {
  AppText,
  Button,
  Caption,
  Card,
  ListRow,
  MissingScreen,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  WrappingRow,
} from '../components/common';
import { MomentBadges } from '../components/story/MomentBadges';
import { useStores } from '../context/StoresContext';
import { formatCount } from '../domain/format';
import { useStoryContent } from '../hooks/useLibrary';
import { useQuestionBank } from '../hooks/useQuestionBank';
import { useStoryLimit } from '../hooks/useStoryLimit';
import type { RootScreenProps } from '../navigation/routes';
import { groupMomentsByTheme } from '../questions/momentThemes';
import { createChapter, moveMomentToChapter } from '../store/actions/structureActions';

export function ThemeGroupsScreen({ route, navigation }: RootScreenProps<'ThemeGroups'>): ReactElement {
  const { storyId } = route.params;
  const stores = useStores();
  const bank = useQuestionBank();
  const content = useStoryContent(storyId);
  const checkLimit = useStoryLimit(storyId);
  const [rejections, setRejections] = useState<Record<string, boolean>>({});
  // Computed once, so that accepting them does not empty the screen while it slides away.
  const [groups] = useState(() => (content ? groupMomentsByTheme(bank, content) : []));
  const acceptedGroups = groups.filter(group => !rejections[group.title]);

  function applyGroups(): void {
    if (
      !navigation.isFocused() ||
      !checkLimit('chapter', acceptedGroups.filter(group => !group.existingChapter).length)
    ) {
      return;
    }
    for (const { title, moments, existingChapter } of acceptedGroups) {
      const chapterId = existingChapter?.id ?? createChapter(stores, storyId, title);
      moments.forEach(moment => moveMomentToChapter(stores, moment, chapterId));
    }
    navigation.goBack();
  }

  if (!content) {
    return <MissingScreen subject="story" />;
  }
  return (
    <Screen>
      <ScreenHeader isModal title="Group by theme" />
      <ScreenBody>
        <AppText role="heading" variant="heading" className="px-1">
          {formatCount(groups.length, 'possible chapter')}
        </AppText>
        <Caption className="-mt-2 px-1">Untick any you don’t want. You can rename and reorder them later.</Caption>
        {groups.map(({ title, moments, existingChapter }) => (
          <Card key={title} className="pb-4">
            <ListRow
              title={title}
              titleVariant="heading"
              subtitle={existingChapter ? 'Joins your chapter of this name' : 'A new chapter'}
              selection={{ role: 'checkbox', isChecked: !rejections[title] }}
              onPress={() => setRejections({ ...rejections, [title]: !rejections[title] })}
            />
            <WrappingRow className="px-4">
              <MomentBadges moments={moments} />
            </WrappingRow>
          </Card>
        ))}
      </ScreenBody>
      <ScreenFooter>
        {acceptedGroups.length > 0 && (
          <Button label={`Use ${formatCount(acceptedGroups.length, 'chapter')}`} onPress={applyGroups} />
        )}
        <Button variant="text" size="small" label="No, thanks" onPress={navigation.goBack} />
      </ScreenFooter>
    </Screen>
  );
}
