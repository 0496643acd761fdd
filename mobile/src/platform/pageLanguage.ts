/** Tells screen readers and the browser's translator which language the app speaks. A phone knows already. */
export function declareLanguage(_language: string) {}
