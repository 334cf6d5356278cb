import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listActiveStories } from '../../domain/storyContent';
import { useAccount } from '../../hooks/useAccount';
import { useLibrary } from '../../hooks/useLibrary';
import { Button, ListGroup, ListRow, SectionLabel, WrappingRow } from '../common';
import { SignInCard } from '../signIn/SignInCard';
import { StorySyncRow } from '../sync/StorySyncRow';
import { useManualSync } from '../sync/useManualSync';
import { useSyncSummary } from '../sync/useSyncSummary';

interface StorySyncListProps {
  uid: string;
}

function StorySyncList({ uid }: StorySyncListProps): ReactElement {
  const stories = useLibrary(listActiveStories);
  const summary = useSyncSummary(uid);
  const { mutate, isPending } = useManualSync(uid);

  return (
    <View>
      <WrappingRow className="justify-between">
        <View className="max-w-full pb-1">
          <SectionLabel>{`Sync · ${summary}`}</SectionLabel>
        </View>
        <Button variant="text" size="small" label="Sync now" isLoading={isPending} onPress={mutate} />
      </WrappingRow>
      <ListGroup>
        {stories.map(({ story: { entity } }) => (
          <StorySyncRow key={entity.id} story={entity} uid={uid} />
        ))}
        {stories.length === 0 && (
          <ListRow
            symbol="cloud-outline"
            title="No stories yet"
            subtitle="Start one in the Library, and you can carry on with it from any device."
          />
        )}
      </ListGroup>
    </View>
  );
}

export function SyncSection(): ReactElement {
  const account = useAccount();
  return account ? <StorySyncList uid={account.uid} /> : <SignInCard />;
}
