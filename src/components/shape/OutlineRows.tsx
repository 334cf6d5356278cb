import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useSheet } from '../../context/SheetContext';
import type { Moment } from '../../domain/entities';
import { formatCount } from '../../domain/format';
import type { SectionRow } from '../../domain/outline';
import { AppText, Caption, Icon, IconTile, MenuButton } from '../common';
import { ChapterMenuSheet } from '../story/ChapterSheets';
import { MomentMenuSheet } from './MomentSheets';

/** The rows lie on one surface, so the gap between two cards and their corners are drawn over it. */
function CardGap(): ReactElement {
  return (
    <View className="-mx-px gap-3 bg-background px-px">
      <View className="h-3 rounded-b-card bg-surface" />
      <View className="h-3 rounded-t-card bg-surface" />
    </View>
  );
}

export interface OutlineSectionProps {
  section: SectionRow;
  onToggle(): void;
}

export function OutlineSection({ section, onToggle }: OutlineSectionProps): ReactElement {
  const { chapter, sectionIndex, moments, isCollapsed } = section;
  const { showSheet } = useSheet();
  const emptyLabel = chapter ? 'Drag moments here' : 'No moments waiting';
  return (
    <Sortable.Handle mode={sectionIndex === 0 ? 'fixed-order' : 'non-draggable'}>
      {sectionIndex > 0 && <CardGap />}
      <View className="flex-row items-center py-1 pl-4 pr-1.5">
        <Pressable
          role="button"
          aria-expanded={!isCollapsed}
          onPress={onToggle}
          className="min-h-11 flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          {chapter ? <IconTile symbol={sectionIndex + 1} /> : <IconTile symbol="file-tray-outline" tone="neutral" />}
          <View className="flex-1">
            <AppText variant={chapter ? 'heading' : 'bodyStrong'} numberOfLines={3}>
              {chapter?.title ?? 'Not in a chapter yet'}
            </AppText>
            <View className="flex-row items-center gap-1">
              <Caption className="shrink">
                {moments.length > 0 ? formatCount(moments.length, 'moment') : emptyLabel}
              </Caption>
              {moments.length > 0 && (
                <Icon name={isCollapsed ? 'chevron-down' : 'chevron-up'} size={14} color="mutedForeground" />
              )}
            </View>
          </View>
        </Pressable>
        {chapter && (
          <MenuButton subject={chapter.title} onPress={() => showSheet(<ChapterMenuSheet chapter={chapter} />)} />
        )}
      </View>
    </Sortable.Handle>
  );
}

export interface OutlineMomentProps {
  moment: Moment;
}

export function OutlineMoment({ moment }: OutlineMomentProps): ReactElement {
  const { showSheet } = useSheet();
  return (
    <View className="px-4 py-1">
      <View className="flex-row items-center rounded-tile border border-border/60 bg-background">
        <Pressable
          role="button"
          aria-label={`Options for ${moment.title}`}
          onPress={() => showSheet(<MomentMenuSheet moment={moment} />)}
          className="min-h-11 flex-1 flex-row items-center gap-3 py-2 pl-3 active:opacity-60"
        >
          <Icon name="star" size={17} color="star" />
          <AppText className="flex-1">{moment.title}</AppText>
        </Pressable>
        {/* Hidden from screen readers: the menu offers everything that dragging does. */}
        <Sortable.Handle>
          <View aria-hidden testID={`Drag ${moment.title}`} className="h-11 w-12 items-center justify-center">
            <Icon name="reorder-two-outline" size={22} color="mutedForeground" />
          </View>
        </Sortable.Handle>
      </View>
    </View>
  );
}
