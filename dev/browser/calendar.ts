import type { Calendar } from '@/services/device/calendar';
import { PHONE_NAME, sharedState } from './controls';
import { demand } from './permissions';
import { logActivity } from './activity';

const events = sharedState<Record<string, { title: string }>>(PHONE_NAME, 'calendar', {});

export const calendar: Calendar = {
  async save(event, eventId) {
    demand('calendar');
    const id = eventId && eventId in events.getState() ? eventId : crypto.randomUUID();
    events.setState({ [id]: event });
    logActivity(`${id === eventId ? 'Updated' : 'Added'} a calendar event: ${event.title}`);
    return id;
  },
  async remove(eventId) {
    demand('calendar');
    const { [eventId]: removed, ...others } = events.getState();
    events.setState(others, true);
    if (removed) logActivity(`Removed a calendar event: ${removed.title}`);
  },
};
