import { searchKey } from './itemKey';

/** Each measure is stored as its symbol. */
const MEASURES: Record<string, string> = {
  kg: 'kgs kilo kilos kilogram kilograms kilogramme kilogrammes kilogramo kilogramos',
  g: 'gr grs gram grams gramme grammes gramo gramos',
  mg: 'milligram milligrams miligramo miligramos',
  l: 'lt lts ltr litre litres liter liters litro litros',
  dl: '',
  cl: '',
  ml: 'millilitre millilitres milliliter milliliters mililitro mililitros',
  lb: 'lbs pound pounds libra libras',
  oz: 'ounce ounces onza onzas',
  gal: 'gallon gallons galon galones',
  qt: 'quart quarts',
  tsp: 'teaspoon teaspoons',
  tbsp: 'tablespoon tablespoons',
};

/** One unit a row: singular and plural in English, then in Spanish. They are stored as typed. */
const CONTAINERS = [
  'bag bags bolsa bolsas',
  'bar bars barra barras',
  'bottle bottles botella botellas',
  'box boxes caja cajas',
  'bunch bunches manojo manojos',
  'can cans lata latas',
  'carton cartons cartón cartones',
  'clove cloves diente dientes',
  'cup cups taza tazas',
  'dozen dozen docena docenas',
  'head heads cabeza cabezas',
  'jar jars bote botes',
  'loaf loaves hogaza hogazas',
  'pack packs paquete paquetes',
  'packet packets sobre sobres',
  'pint pints pinta pintas',
  'roll rolls rollo rollos',
  'slice slices loncha lonchas',
  'tin tins',
  'tray trays bandeja bandejas',
  'tub tubs tarrina tarrinas',
  'tube tubes tubo tubos',
];

/** Words that only say "this many", which is what no unit means. */
const COUNTING = new Set('pc pcs piece pieces ud uds unidad unidades'.split(' '));

const STEPS: Record<string, number> = { g: 100, mg: 100, ml: 100, cl: 10 };

interface Unit {
  key: string;
  one: string;
  many: string;
}

const UNITS = new Map<string, Unit>();
for (const [symbol, spellings] of Object.entries(MEASURES)) {
  const unit = { key: symbol, one: symbol, many: symbol };
  for (const word of `${symbol} ${spellings}`.trim().split(' ')) UNITS.set(word, unit);
}
for (const row of CONTAINERS) {
  const [key = '', plural = '', ...spanish] = row.split(' ');
  for (const [one, many] of [[key, plural], spanish]) {
    if (one && many) for (const word of [one, many]) UNITS.set(searchKey(word), { key, one, many });
  }
}

const findUnit = (word: string) => UNITS.get(searchKey(word).replace(/\.$/, ''));

export const isCountingWord = (word: string) => COUNTING.has(searchKey(word).replace(/\.$/, ''));

/** The unit that a word beside a number names. "2 can openers" has none, since two would be "cans". */
export function unitNamedBy(word: string, quantity: number): string | undefined {
  const unit = findUnit(word);
  if (!unit) return undefined;
  const wrongNumber = quantity > 1 && unit.one !== unit.many && searchKey(word) === searchKey(unit.one);
  return wrongNumber ? undefined : unitFor(word, quantity);
}

/** Equal for units that may be summed, such as "L" and "litres", or "can" and "latas". */
export const unitKey = (unit: string | null) =>
  unit === null ? '' : (findUnit(unit)?.key ?? searchKey(unit));

/** A known unit in the form that suits the quantity; any other as it is. */
export function unitFor(unit: string, quantity: number): string {
  const known = findUnit(unit);
  if (!known) return unit;
  return quantity > 1 ? known.many : known.one;
}

/** How much "one more" is. */
export const stepOf = (unit: string | null) => STEPS[unitKey(unit)] ?? 1;
