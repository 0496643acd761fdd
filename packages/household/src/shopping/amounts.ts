import { LIMITS } from '../limits';
import { stepOf, unitFor, unitKey } from './units';

export interface Amount {
  quantity: number;
  unit: string | null;
}

export const ONE: Amount = { quantity: 1, unit: null };

export const isOne = ({ quantity, unit }: Amount) => quantity === 1 && unit === null;

export const sameUnit = (a: Amount, b: Amount) => a.unit === b.unit || unitKey(a.unit) === unitKey(b.unit);

/** Adds in the amount's own unit. It stops at the limit, and never goes down to zero. */
export function addToAmount({ quantity, unit }: Amount, more: number): Amount {
  // Rounding keeps 0.1 + 0.2 from becoming 0.30000000000000004.
  const sum = Math.min(Number((quantity + more).toFixed(6)), LIMITS.quantity);
  if (sum <= 0) return { quantity, unit };
  return { quantity: sum, unit: unit && unitFor(unit, sum) };
}

export const stepAmount = (amount: Amount, direction: 1 | -1) =>
  addToAmount(amount, direction * stepOf(amount.unit));
