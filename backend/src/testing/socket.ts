import { FAMILY_CHANGED, type FamilyNudge } from '@family-organizer/household';
import { io } from 'socket.io-client';
import { onTestFinished } from 'vitest';

/** A connected socket that collects its nudges, and is closed when the test ends. */
export async function listenForNudges(
  url: string,
  token: unknown,
  isNews: (nudge: FamilyNudge) => boolean = () => true,
) {
  const socket = io(url, {
    transports: ['websocket'],
    auth: { token },
    forceNew: true,
    reconnectionDelay: 50,
  });
  onTestFinished(() => void socket.close());
  const nudges: FamilyNudge[] = [];
  socket.on(FAMILY_CHANGED, (nudge) => isNews(nudge) && nudges.push(nudge));
  await new Promise<void>((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));
  return { socket, nudges };
}
