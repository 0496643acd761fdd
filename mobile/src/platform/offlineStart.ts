/** An installed app carries its own code. */
export const canStartOffline: boolean = true;

export function prepareOfflineStart(): void {}
