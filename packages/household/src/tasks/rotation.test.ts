import fc from 'fast-check';
import { expect, it } from 'vitest';

import { nextTurn } from './rotation';
import { SEEDED } from '../testing';

const PEOPLE = ['ana', 'ben', 'mia', 'leo', 'zoe'];
const everyone = () => true;

it('gives each present member one turn a round, in order, whoever has left', () => {
  const anyRotation = fc.shuffledSubarray(PEOPLE, { minLength: 1 });
  fc.assert(
    fc.property(anyRotation, fc.subarray(PEOPLE), (rotation, gone) => {
      const isMember = (userId) => !gone.includes(userId);
      const round = [...rotation.slice(1), rotation[0]].filter(isMember);
      let turn = { rotation, assigneeId: isMember(rotation[0]) ? rotation[0] : null };
      for (const expected of round.length > 0 ? [...round, ...round] : [null]) {
        turn = nextTurn(turn, isMember);
        expect(turn.assigneeId).toBe(expected);
      }
    }),
    SEEDED,
  );
});

it('keeps its place when the member whose turn it is leaves', () => {
  const bensTurn = nextTurn({ assigneeId: 'ana', rotation: ['ana', 'ben', 'mia'] }, everyone);
  expect(nextTurn({ ...bensTurn, assigneeId: null }, (userId) => userId !== 'ben').assigneeId).toBe('mia');
});

it('keeps its place when someone outside it stands in', () => {
  expect(nextTurn({ assigneeId: 'zoe', rotation: ['ben', 'mia', 'ana'] }, everyone).assigneeId).toBe('mia');
});

it('never gives a member who took over a turn the next one too', () => {
  expect(nextTurn({ assigneeId: 'mia', rotation: ['ben', 'mia', 'ana'] }, everyone).assigneeId).toBe('ana');
});

it('keeps a chore without turns with its assignee for as long as they are a member', () => {
  expect(nextTurn({ assigneeId: 'ana', rotation: null }, everyone).assigneeId).toBe('ana');
  expect(nextTurn({ assigneeId: 'ana', rotation: null }, () => false).assigneeId).toBeNull();
});
