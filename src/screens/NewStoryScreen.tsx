import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';
import { z } from 'zod';

import {
  BookCover,
  Button,
  Caption,
  ChoiceCard,
  Screen,
  ScreenBody,
  ScreenFooter,
  ScreenHeader,
  SectionLabel,
  SegmentedControl,
  TextField,
} from '../components/common';
import { KIND_LABELS } from '../constants/labels';
import { useStores } from '../context/StoresContext';
import { BOOK_KINDS, type BookKind } from '../domain/entities';
import { titleSchema } from '../domain/inputSchemas';
import { useAccount } from '../hooks/useAccount';
import { useIsNextStoryUnlocked } from '../hooks/useStoryAccess';
import type { RootScreenProps } from '../navigation/routes';
import { assignPurchaseToNewStory } from '../store/actions/purchaseActions';
import { createStory, updateStoryState } from '../store/actions/storyActions';

const formSchema = z.object({ title: titleSchema, kind: z.enum(BOOK_KINDS), storage: z.enum(['device', 'account']) });

type FormValues = z.infer<typeof formSchema>;

const KIND_DESCRIPTIONS: Record<BookKind, string> = {
  memoir: 'Your life, in your own words',
  familyHistory: 'The people you come from',
  livedExperience: 'Something you went through',
  novel: 'Characters you invent',
};

const STORAGE_OPTIONS: { value: FormValues['storage']; label: string }[] = [
  { value: 'device', label: 'This device' },
  { value: 'account', label: 'My account' },
];

const STORAGE_DESCRIPTIONS: Record<FormValues['storage'], string> = {
  device: 'Kept only on this phone, and lost if the phone is. You can turn on sync later.',
  account: 'Saved to your account, so you can carry on from another device.',
};

export function NewStoryScreen({ navigation }: RootScreenProps<'NewStory'>): ReactElement {
  const stores = useStores();
  const account = useAccount();
  const isUnlocked = useIsNextStoryUnlocked();
  const { control, handleSubmit } = useForm<FormValues>({
    defaultValues: { title: '', kind: 'memoir', storage: account ? 'account' : 'device' },
    resolver: zodResolver(formSchema),
  });
  const { field: titleField, fieldState: titleState } = useController({ control, name: 'title' });
  const { field: kindField } = useController({ control, name: 'kind' });
  const { field: storageField } = useController({ control, name: 'storage' });
  const needsSignIn = storageField.value === 'account' && !account;

  const submitForm = handleSubmit(({ title, kind, storage }) => {
    // Validation is asynchronous, so a double tap submits twice.
    if (!navigation.isFocused()) {
      return;
    }
    const storyId = createStory(stores, { title, kind, ownerUid: storage === 'account' ? account?.uid : undefined });
    assignPurchaseToNewStory(stores, storyId);
    updateStoryState(stores, storyId, { tab: 'capture', openedAt: Date.now() });
    Keyboard.dismiss();
    navigation.replace('Story', { storyId });
  });

  return (
    <Screen>
      <ScreenHeader isModal title="New story" />
      <ScreenBody>
        <TextField
          isSerif
          ref={titleField.ref}
          label="Title"
          placeholder="A working title will do"
          autoCapitalize="words"
          returnKeyType="done"
          error={titleState.error?.message}
          value={titleField.value}
          onChangeText={titleField.onChange}
        />
        <SectionLabel>What kind of book?</SectionLabel>
        <View role="radiogroup" aria-label="Kind of book" className="gap-2">
          {BOOK_KINDS.map(kind => (
            <ChoiceCard
              key={kind}
              title={KIND_LABELS[kind]}
              subtitle={KIND_DESCRIPTIONS[kind]}
              leading={<BookCover kind={kind} width={30} />}
              isSelected={kindField.value === kind}
              onPress={() => kindField.onChange(kind)}
            />
          ))}
        </View>
        <SectionLabel>Where to keep it</SectionLabel>
        <SegmentedControl
          label="Where to keep it"
          options={STORAGE_OPTIONS}
          value={storageField.value}
          onChange={storageField.onChange}
        />
        <Caption className="px-1">{STORAGE_DESCRIPTIONS[storageField.value]}</Caption>
        <Caption className="-mb-3 mt-auto text-center">
          {isUnlocked
            ? 'This story is already paid for, chapters and all.'
            : 'Questions are free. Pay once to write the chapters.'}
        </Caption>
      </ScreenBody>
      <ScreenFooter>
        {needsSignIn ? (
          <Button label="Sign in to continue" onPress={() => navigation.navigate('SignIn')} />
        ) : (
          <Button label="Create story" onPress={submitForm} />
        )}
      </ScreenFooter>
    </Screen>
  );
}
