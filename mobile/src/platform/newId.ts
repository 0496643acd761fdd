import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

/** Not `randomUUID`, which a browser withholds on plain http. */
export const newId = () => v4({ random: getRandomValues(new Uint8Array(16)) });
