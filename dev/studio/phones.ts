import { activityOf } from '../browser/activity';
import { controlsOf } from '../browser/controls';
import { outsideOf } from '../browser/glance';

/** The stores through which the studio controls and observes each phone's frame. */
export const PHONES = ['A', 'B'].map((name) => ({
  name,
  controls: controlsOf(name),
  activity: activityOf(name),
  glance: outsideOf(name),
}));

export type StudioPhone = (typeof PHONES)[number];
