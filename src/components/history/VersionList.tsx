import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useStores } from '../../context/StoresContext';
import { countWords } from '../../domain/countWords';
import { formatCount, formatDateTime } from '../../domain/format';
import type { TextVersion, VersionReason } from '../../domain/history';
import {
  Button,
  Caption,
  EmptyState,
  ListGroupItem,
  ListRow,
  type ListRowProps,
  LoadingState,
  ScreenBody,
  ScreenList,
} from '../common';

const REASONS: Record<VersionReason, Pick<ListRowProps, 'symbol' | 'tone'> & { label: string }> = {
  routine: { symbol: 'time-outline', tone: 'neutral', label: 'While writing' },
  deletion: { symbol: 'cut-outline', tone: 'warning', label: 'Before a large deletion' },
  restore: { symbol: 'arrow-undo-outline', label: 'Before a restore' },
  correction: { symbol: 'sparkles-outline', label: 'Before proofreading' },
  sync: { symbol: 'cloud-outline', label: 'Before a change from another device' },
  conflict: { symbol: 'copy-outline', tone: 'warning', label: 'Set aside when two versions met' },
};

export interface VersionListProps {
  entityId: string;
  onSelect(version: TextVersion): void;
}

export function VersionList({ entityId, onSelect }: VersionListProps): ReactElement {
  const { editors, history } = useStores();
  const {
    data: versions,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['history', entityId],
    queryFn() {
      editors.flushEditors();
      return history.loadVersions(entityId);
    },
    gcTime: 0,
  });

  if (isError) {
    return (
      <ScreenBody>
        <EmptyState
          artwork="alert-circle-outline"
          tone="warning"
          title="Couldn’t open History"
          message="Nothing has been lost. Please try again."
        >
          <Button icon="refresh" label="Retry" onPress={refetch} />
        </EmptyState>
      </ScreenBody>
    );
  }
  if (!versions) {
    return <LoadingState message="Finding earlier versions…" />;
  }
  if (versions.length === 0) {
    return (
      <ScreenBody>
        <EmptyState
          artwork="time-outline"
          title="No earlier versions yet"
          message="Quillstep keeps one every few minutes while you write, and always before a large deletion."
        />
      </ScreenBody>
    );
  }
  return (
    <ScreenList
      items={versions}
      itemClassName=""
      getKey={version => String(version.createdAt)}
      header={
        <Caption className="px-1">Earlier versions, kept on this device. Tap one to compare or restore it.</Caption>
      }
      renderItem={(version, index) => {
        const { label, ...tileProps } = REASONS[version.reason];
        return (
          <ListGroupItem index={index} itemCount={versions.length}>
            <ListRow
              {...tileProps}
              title={formatDateTime(version.createdAt)}
              subtitle={`${formatCount(countWords(version.text), 'word')} · ${label}`}
              onPress={() => onSelect(version)}
            />
          </ListGroupItem>
        );
      }}
    />
  );
}
