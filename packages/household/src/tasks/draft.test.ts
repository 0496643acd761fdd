import { expect, it } from 'vitest';

import { deriveId } from '../ids';
import { checkDraft, draftOf, saveDraft, toggleTurn, toggleWeekday } from './draft';

const [ana, ben, mia] = ['ana', 'ben', 'mia'].map((name) => deriveId(name));
const draft = (fields) => ({ ...draftOf({ title: 'Bins' }), ...fields });
const problems = (fields) =>
  checkDraft(draft(fields)).error?.issues.map(({ path, message }) => `${path.join('.')} ${message}`) ?? [];

it.each([
  [{ title: ' \u200b ' }, 'title required'],
  [{ title: 'x'.repeat(81) }, 'title tooLong'],
  [{ description: 'x'.repeat(2001) }, 'description tooLong'],
  [{ dueDate: '2027-02-30' }, 'dueDate date'],
  [{ unit: 'day', every: '' }, 'repeat.every aboveZero'],
  [{ unit: 'day', every: '1,5' }, 'repeat.every wholeNumber'],
  [{ unit: 'day', every: 'two' }, 'repeat.every wholeNumber'],
  [{ unit: 'day', every: '2²' }, 'repeat.every wholeNumber'],
  [{ unit: 'day', every: '٣٦٦' }, 'repeat.every tooLarge'],
  [{ unit: 'day', every: '366' }, 'repeat.every tooLarge'],
])('names the field and the broken rule (%#)', (fields, problem) => {
  expect(problems(fields)).toEqual([problem]);
});

it('accepts 80 characters with spaces around them, and full-width digits', () => {
  expect(problems({ title: ` ${'x'.repeat(80)} `, unit: 'week', every: ' ２ ' })).toEqual([]);
});

it('ignores repeat choices once the task no longer repeats', () => {
  const { data } = checkDraft(draft({ unit: null, every: 'two', rotation: [ana, ben] }));
  expect(data).toMatchObject({ repeat: null, rotation: null });
});

it('saves only what was changed, and nothing for an unchanged draft', () => {
  const opened = draft({ assigneeId: ana, unit: 'month', monthDay: 31, rotation: [ana, ben] });
  const task = { id: deriveId('bins'), untouched: false };
  expect(saveDraft(task, opened, { ...opened, title: 'Bins ' })).toEqual([]);
  expect(saveDraft(task, opened, { ...opened, title: 'Glass' })[0].payload).toEqual({ title: 'Glass' });
});

it('gives the turn to the first member chosen, and passes it on when they are taken out', () => {
  let current = draft({ unit: 'day' });
  for (const userId of [ben, mia, ana]) current = { ...current, ...toggleTurn(current, userId) };
  expect(current).toMatchObject({ assigneeId: ben, rotation: [ben, mia, ana] });
  expect(toggleTurn(current, ben)).toEqual({ assigneeId: mia, rotation: [mia, ana] });
  expect(toggleTurn(draft({ assigneeId: ben, rotation: [ben] }), ben).assigneeId).toBeNull();
});

it('moves a due date of today to the first chosen weekday, and leaves another date alone', () => {
  const wednesday = '2027-01-06';
  let current = draft({ unit: 'week', dueDate: wednesday });
  const dueDates = [1, 4, 3, 3].map((weekday) => {
    current = { ...current, ...toggleWeekday(current, weekday, wednesday) };
    return current.dueDate;
  });
  expect(dueDates).toEqual(['2027-01-11', '2027-01-07', wednesday, '2027-01-07']);
  expect(toggleWeekday(draft({ dueDate: '2027-02-02' }), 1, wednesday)).toEqual({ weekdays: [1] });
});
