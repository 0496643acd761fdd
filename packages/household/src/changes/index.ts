export { applyChange, losesTo, type Author } from './apply';
export {
  changeSchema,
  judgeChange,
  peopleNamedBy,
  readChange,
  reject,
  type Court,
  type Verdict,
} from './judge';
export { cascadesFrom, repairRow, type Lookups, type Standing } from './repairs';
