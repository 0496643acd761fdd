/** The server that this copy of the app is tied to. A phone has none: its user types the address. */
export const fixedServerUrl: string | null = null;

/** What the address field starts with on a phone that has never signed in. */
export const suggestedServerUrl: string = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
