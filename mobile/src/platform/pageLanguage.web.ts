export function declareLanguage(language: string) {
  document.documentElement.lang = language;
}
