import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { Fab } from '@/components/Fab';
import { TabHeader } from '@/components/headers';
import { Screen } from '@/components/Screen';
import { useMembers } from '@/hooks/useMembers';
import { useFromRows } from '@/hooks/useRows';

import { FilterChips } from './FilterChips';
import { EVERY_TASK, isStatusFilter, tasksByFilter } from './indexes';
import { TaskList } from './TaskList';
import { WeekSummary } from './WeekSummary';

export function TasksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosen, setFilter] = useState(EVERY_TASK);
  const assigneeId = useMembers().find(({ user }) => user.id === chosen)?.user.id;
  // The filter of a member who has left goes with them.
  const filter = assigneeId ?? (isStatusFilter(chosen) ? chosen : EVERY_TASK);
  const anyTasks = useFromRows((rows) => rows.select(tasksByFilter, EVERY_TASK).length > 0);

  const addTask = () => {
    // The new task must be in view once it is saved.
    if (filter === 'in_progress' || filter === 'done') setFilter(EVERY_TASK);
    navigation.navigate('TaskEditor', assigneeId ? { assigneeId } : undefined);
  };

  return (
    <Screen header={<TabHeader title={t('common.tabs.Tasks')} />}>
      <FilterChips filter={filter} onFilter={setFilter} />
      <TaskList
        filter={filter}
        header={anyTasks ? <WeekSummary filter={filter} onFilter={setFilter} /> : null}
        empty={
          <EmptyState
            icon="check-square"
            title={t('tasks.empty.title')}
            hint={t(anyTasks ? 'tasks.empty.filtered' : 'tasks.empty.hint')}
            action={
              anyTasks
                ? { label: t('tasks.empty.clearFilter'), onPress: () => setFilter(EVERY_TASK) }
                : { label: t('tasks.empty.add'), onPress: addTask }
            }
          />
        }
      />
      <Fab label={t('tasks.new')} onPress={addTask} />
    </Screen>
  );
}
