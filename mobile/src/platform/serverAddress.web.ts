/** The page's own server. In development the page comes from Metro, and the variable names the API. */
export const fixedServerUrl: string | null = new URL(process.env.EXPO_PUBLIC_SERVER_URL || location.href)
  .origin;

export const suggestedServerUrl = fixedServerUrl;
