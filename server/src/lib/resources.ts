import type { FastifyBaseLogger } from 'fastify';
import type { Settings } from '../settings';
import { openDatabase, type Database } from './database';
import { codeSender, type SendCode } from './mail';
import { MediaFolder } from './mediaFolder';
import { turnTaker, type TakeTurn } from './turns';
import { Wakeups } from './wakeups';

/** What one instance works with. */
export interface Resources {
  settings: Settings;
  log: FastifyBaseLogger;
  db: Database;
  media: MediaFolder;
  wakeups: Wakeups;
  sendCode: SendCode;
  takeTurn: TakeTurn;
}

/** Nothing connects until it is used. */
export function gatherResources(settings: Settings, log: FastifyBaseLogger): Resources {
  return {
    settings,
    log,
    db: openDatabase(settings),
    media: new MediaFolder(settings.MEDIA_DIR),
    wakeups: new Wakeups(settings, log),
    sendCode: codeSender(settings, log),
    takeTurn: turnTaker(),
  };
}
