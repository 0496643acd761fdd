import { z } from 'zod';

import { LIMITS } from '../limits';
import { id, instant, label, note, optional, quantity } from './fields';

/** In the order of a walk through a typical shop. */
export const AISLES = [
  'produce',
  'bakery',
  'meat',
  'dairy',
  'pantry',
  'snacks',
  'drinks',
  'frozen',
  'household',
  'care',
  'baby',
  'pets',
  'other',
] as const;
export type Aisle = (typeof AISLES)[number];

const aisle = z.enum(AISLES);
const unit = optional(label(LIMITS.unit));

export const shoppingListFields = z.object({
  name: label(LIMITS.name),
  groupByAisle: z.boolean().default(true),
  aisleOrder: optional(z.array(aisle).max(AISLES.length)),
});

export const listItemFields = z.object({
  listId: id,
  name: label(LIMITS.name),
  quantity: quantity.default(1),
  unit,
  note,
  bought: z.boolean().default(false),
  boughtBy: optional(id),
  boughtAt: optional(instant),
});

/** What the family knows about a name. It outlives the items and feeds suggestions and aisles. */
export const productFields = z.object({
  name: label(LIMITS.name),
  /** The usual amount: a unit such as grams means nothing without it. */
  quantity: quantity.default(1),
  unit,
  aisle: optional(aisle),
  timesBought: z.int().min(0).max(1_000_000).default(0),
  /** Lets a list warn of a purchase whose item has been cleared. */
  lastBoughtAt: optional(instant),
  lastBoughtBy: optional(id),
});
