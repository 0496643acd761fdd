import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { t } from 'i18next';
import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { Cell } from '@/components/Cell';
import { SCREENFUL_AT_ONCE } from '@/components/longLists';
import { SectionHeader } from '@/components/SectionHeader';
import { keepToastsClearOf } from '@/components/toasts';
import { useToday } from '@/hooks/useToday';
import { size, space } from '@/theme';

import { entriesOf, type Entry } from './entries';
import type { TaskFilter } from './indexes';
import { ROW_HEIGHT, TaskRow } from './TaskRow';
import { useRowActions } from './useRowActions';
import { useSteadyTasks } from './useSteadyTasks';

/** The list lays out all that it is given, so it gets the tasks a page at a time. */
const PAGE = 40;
/** The least that the header, the chips, the summary and the tabs take of the screen. */
const BARS_HEIGHT = 300;
const DRAW_AHEAD = 250;
const HOLD_AFTER_TOUCH_MS = 1_000;
const HOLD_AFTER_PILL_MS = 2_500;

const keyOf = (entry: Entry) => entry.key;
const kindOf = (entry: Entry) => entry.kind;

interface Props {
  filter: TaskFilter;
  header: ReactElement | null;
  empty: ReactElement;
}

export function TaskList({ filter, header, empty }: Props) {
  const today = useToday();
  const { tasks, holdFor } = useSteadyTasks(filter);
  const actions = useRowActions(() => holdFor(HOLD_AFTER_PILL_MS));

  const [shown, setShown] = useState({ filter, count: PAGE });
  if (shown.filter !== filter) setShown({ filter, count: PAGE });
  // A new filter paints the rows in view first, and those past the screen's edge a moment later.
  const settled = useDeferredValue(filter) === filter;
  const screenful = Math.max(1, Math.ceil((useWindowDimensions().height - BARS_HEIGHT) / ROW_HEIGHT));
  const count = settled ? shown.count : screenful;
  const showMore = () => settled && count < tasks.length && setShown({ filter, count: count * 2 });
  const entries = useMemo(() => entriesOf(tasks, count, filter, today), [tasks, count, filter, today]);

  const list = useRef<FlashListRef<Entry>>(null);
  useLayoutEffect(() => {
    if (list.current?.getAbsoluteLastScrollOffset()) list.current.scrollToTop();
  }, [filter]);

  const renderEntry = useCallback<ListRenderItem<Entry>>(
    ({ item }) =>
      item.kind === 'section' ? (
        <SectionHeader title={t(`tasks.sections.${item.section}`)} />
      ) : (
        <TaskRow taskId={item.taskId} first={item.first} last={item.last} actions={actions} />
      ),
    [actions],
  );

  const noticeTouch = ({ nativeEvent }: GestureResponderEvent) => {
    holdFor(HOLD_AFTER_TOUCH_MS);
    keepToastsClearOf(nativeEvent.pageY);
    return false;
  };

  return (
    <View style={styles.list} onStartShouldSetResponderCapture={noticeTouch}>
      <FlashList
        ref={list}
        data={entries}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderEntry}
        CellRendererComponent={Cell}
        drawDistance={DRAW_AHEAD}
        overrideProps={SCREENFUL_AT_ONCE}
        onEndReached={showMore}
        onEndReachedThreshold={1}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: space.lg, paddingBottom: size.fabClearance },
});
