import { calculateRoomRating } from '@/domain/room-rating/room-rating';
import type { Session } from '@/domain/session/session';
import { EVENT_TYPES } from '@/domain/session/session-event';

import { replayFile } from './replay-file';
import { parseReplayOptions } from './replay-options';
import { writeExports } from './write-exports';

function getRoomRatings({ octaveBandLevelsDb }: Session) {
  if (octaveBandLevelsDb === null) return {};
  const nc = calculateRoomRating('NC', octaveBandLevelsDb);
  const nr = calculateRoomRating('NR', octaveBandLevelsDb);
  return { ncRating: nc.value, nrRating: nr.value, roomRatings: [nc, nr] };
}

async function runReplay(args: string[]): Promise<void> {
  const options = parseReplayOptions(args);
  const { application, session } = await replayFile(options);
  const outputDirectory = options['output-directory'];
  if (outputDirectory !== undefined) await writeExports(application, session, outputDirectory);
  const events = await application.library.listEvents(session.id, EVENT_TYPES);
  console.log(JSON.stringify({ session: { ...session, ...getRoomRatings(session) }, events }));
}

runReplay(process.argv.slice(2)).catch((error: Error) => {
  console.error(`replay: ${error.message.replace(/\s+/g, ' ')}`);
  process.exitCode = 1;
});
