import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSheet } from '../../context/SheetContext';
import { useStores } from '../../context/StoresContext';
import type { Story } from '../../domain/entities';
import { authorNameSchema, titleSchema } from '../../domain/inputSchemas';
import { useToast } from '../../hooks/useToast';
import { updateEntity } from '../../store/actions/entityActions';
import { releaseUnusedPurchase } from '../../store/actions/purchaseActions';
import { trashStory } from '../../store/actions/syncActions';
import { ConfirmSheet, MenuSheet, TextPromptSheet } from '../sheets';

export interface StorySheetProps {
  story: Story;
}

function RenameStorySheet({ story }: StorySheetProps): ReactElement {
  const stores = useStores();
  return (
    <TextPromptSheet
      title="Rename story"
      label="Title"
      initialText={story.title}
      schema={titleSchema}
      onSubmit={title => updateEntity(stores, 'story', story.id, { title })}
    />
  );
}

export function AuthorNameSheet({ story }: StorySheetProps): ReactElement {
  const stores = useStores();
  return (
    <TextPromptSheet
      title="Author name"
      message="It goes on the title page of your book. You can leave it empty."
      label="Name"
      initialText={story.authorName ?? ''}
      schema={authorNameSchema}
      onSubmit={name => updateEntity(stores, 'story', story.id, { authorName: name || null })}
    />
  );
}

function DeleteStorySheet({ story }: StorySheetProps): ReactElement {
  const stores = useStores();
  const navigation = useNavigation();
  const { showToast } = useToast();

  function deleteStory(): void {
    navigation.navigate('Main', { screen: 'Library' }, { pop: true });
    releaseUnusedPurchase(stores, story.id);
    trashStory(stores, story.id);
    showToast('Story moved to Trash');
  }

  return (
    <ConfirmSheet
      isDestructive
      title="Delete this story?"
      message={`“${story.title}” will move to Trash with its answers and chapters. You can bring it back from Account.`}
      confirmLabel="Delete story"
      onConfirm={deleteStory}
    />
  );
}

export function StoryMenuSheet({ story }: StorySheetProps): ReactElement {
  const { navigate } = useNavigation();
  const { showSheet } = useSheet();
  const storyId = story.id;
  return (
    <MenuSheet
      title={story.title}
      items={[
        { symbol: 'book-outline', title: 'Read your book', onPress: () => navigate('Reader', { storyId }) },
        { symbol: 'search-outline', title: 'Search this story', onPress: () => navigate('Search', { storyId }) },
        { symbol: 'share-outline', title: 'Export', onPress: () => navigate('Export', { storyId }) },
        { symbol: 'create-outline', title: 'Rename', onPress: () => showSheet(<RenameStorySheet story={story} />) },
        { symbol: 'person-outline', title: 'Author name', onPress: () => showSheet(<AuthorNameSheet story={story} />) },
        {
          symbol: 'trash-outline',
          tone: 'danger',
          title: 'Delete',
          onPress: () => showSheet(<DeleteStorySheet story={story} />),
        },
      ]}
    />
  );
}
