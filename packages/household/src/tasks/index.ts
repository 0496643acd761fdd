export {
  checkDraft,
  createTask,
  draftOf,
  saveDraft,
  toggleTurn,
  toggleWeekday,
  type TaskDraft,
} from './draft';
export {
  deleteTask,
  editTask,
  nextTaskId,
  resumeSeries,
  setStatus,
  skipTurn,
  statusAfter,
  stopSeries,
  turnAfterSkip,
  type TaskContext,
} from './edits';
export { compareTasks, countDue, countFinishedThisWeek, sectionOf, type TaskSection } from './order';
export { mondayOf, thisWeekend } from './recurrence';
