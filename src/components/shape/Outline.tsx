import { type ReactElement, type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams, type SortableGridRenderItem } from 'react-native-sortables';

import { FILL_STYLE } from '../../constants/theme';
import { useStores } from '../../context/StoresContext';
import type { StoryContent } from '../../domain/entities';
import { buildOutlineRows, type OutlineRow, resolveDrop } from '../../domain/outline';
import { arrangeMoments } from '../../store/actions/structureActions';
import { COLUMN_CLASS } from '../common';
import { OutlineMoment, OutlineSection } from './OutlineRows';

// The list is not virtualised, so the chapters of a larger story start collapsed, and rows below
// the first screenful mount after it is drawn.
const MAX_EXPANDED_MOMENT_COUNT = 30;
const FIRST_PAINT_ROW_COUNT = 8;

function DropIndicator(): ReactElement {
  return <View className="mx-4 my-1 flex-1 rounded-tile border-2 border-dashed border-primary bg-primaryContainer" />;
}

export interface OutlineProps {
  content: StoryContent;
  header: ReactNode;
}

/** The chapters with their moments, which can be dragged within and between them. */
export function Outline({ content, header }: OutlineProps): ReactElement {
  const stores = useStores();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [collapsedIds, setCollapsedIds] = useState(() =>
    content.moments.length > MAX_EXPANDED_MOMENT_COUNT ? content.chapters.map(chapter => chapter.id) : [],
  );
  const rows = useMemo(() => buildOutlineRows(content, collapsedIds), [collapsedIds, content]);

  const isAfterFirstPaint = useDeferredValue(true, false);

  const toggleSection = useCallback((sectionId: string) => {
    setCollapsedIds(ids => (ids.includes(sectionId) ? ids.filter(id => id !== sectionId) : [...ids, sectionId]));
  }, []);

  const renderRow = useCallback<SortableGridRenderItem<OutlineRow>>(
    ({ item }) =>
      item.type === 'section' ? (
        <OutlineSection section={item} onToggle={() => toggleSection(item.id)} />
      ) : (
        <OutlineMoment moment={item.moment} />
      ),
    [toggleSection],
  );

  function handleDragEnd({ data, key, fromIndex, toIndex }: SortableGridDragEndParams<OutlineRow>): void {
    const drop = resolveDrop(data, key);
    if (!drop || fromIndex === toIndex) {
      return;
    }
    arrangeMoments(stores, drop.section.chapter?.id ?? null, drop.momentIds);
    if (drop.section.isCollapsed) {
      toggleSection(drop.section.id);
    }
  }

  return (
    <Animated.ScrollView ref={scrollRef} style={FILL_STYLE}>
      <View className={`gap-3 pb-4 pt-2 ${COLUMN_CLASS}`}>
        {header}
        <View className="rounded-tile bg-surface py-3">
          <Sortable.Grid
            customHandle
            showDropIndicator
            columns={1}
            data={isAfterFirstPaint ? rows : rows.slice(0, FIRST_PAINT_ROW_COUNT)}
            renderItem={renderRow}
            onDragEnd={handleDragEnd}
            scrollableRef={scrollRef}
            DropIndicatorComponent={DropIndicator}
            dragActivationDelay={0}
            activeItemScale={1.04}
            inactiveItemOpacity={1}
            enableActiveItemSnap={false}
            overDrag="vertical"
            itemEntering={null}
            itemExiting={null}
          />
        </View>
      </View>
    </Animated.ScrollView>
  );
}
