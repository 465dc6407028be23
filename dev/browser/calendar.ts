import type { Calendar } from '@/services/device/calendar';
import { PHONE_NAME, sharedState } from './controls';
import { demand } from './permissions';
import { logActivity } from './activity';

const events = sharedState<Record<string, object>>(PHONE_NAME, 'calendar', {});

export const calendar: Calendar = {
  async save(event, eventId) {
    demand('calendar');
    const id = eventId && eventId in events.getState() ? eventId : crypto.randomUUID();
    events.setState({ [id]: event });
    logActivity(`${id === eventId ? 'Updated' : 'Added'} a calendar event: ${event.title}`);
    return id;
  },
};
