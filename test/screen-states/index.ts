import { CHAT_STATES } from './chat';
import { FAILURE_STATES } from './failures';
import { PHRASEBOOK_STATES } from './phrasebook';
import { PURCHASE_STATES } from './purchase';
import { ROUTE_STATES } from './routes';
import { SETTINGS_STATES } from './settings';
import { START_STATES } from './start';
import { STUDY_STATES } from './study';

/** The accessibility suite audits each of these, and `npm run screenshots` pictures it. */
export const SCREEN_STATES = [
  ROUTE_STATES,
  START_STATES,
  FAILURE_STATES,
  STUDY_STATES,
  PHRASEBOOK_STATES,
  CHAT_STATES,
  PURCHASE_STATES,
  SETTINGS_STATES,
].flatMap((states) => Object.entries(states));
