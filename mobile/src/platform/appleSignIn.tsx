import type { AppleProof } from '@family-organizer/sync';
import type { ComponentType } from 'react';

export interface AppleSignIn {
  Button: ComponentType<{ onPress(): void }>;
  /** Shows Apple's sheet. Resolves to null if the user cancels. */
  authorize(): Promise<(AppleProof & { displayName?: string }) | null>;
}

/** Only iOS has it. */
export const appleSignIn: AppleSignIn | null = null;
