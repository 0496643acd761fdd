import { getLocales } from 'expo-localization';

export const deviceCurrency = (): string | null | undefined => getLocales()[0].currencyCode;

/** Hermes has no names for currencies, so a phone shows the standard's English ones. */
export const currencyNamer = (_language: string) => (_code: string) => undefined as string | undefined;
