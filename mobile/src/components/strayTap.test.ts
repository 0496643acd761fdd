import { isStrayTap } from './strayTap';

const tap = (currentTarget, timestamp, pageY = 400) =>
  isStrayTap({ currentTarget, nativeEvent: { timestamp, pageX: 100, pageY } });

it('drops only a quick second tap on the same spot that meets another control', () => {
  expect([tap('rent', 1_000), tap('power', 1_150)]).toEqual([false, true]);
  expect([tap('pill', 2_000), tap('pill', 2_150)]).toEqual([false, false]);
  expect([tap('rent', 3_000), tap('power', 3_600)]).toEqual([false, false]);
  expect([tap('milk', 4_000), tap('eggs', 4_150, 456)]).toEqual([false, false]);
});
