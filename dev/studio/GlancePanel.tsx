import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { WidgetPicture } from '@/components/glance/WidgetPicture';
import { DAY_MS, localDay, localTime, MINUTE_MS } from '@/domain/days';
import { WIDGET_NAMES } from '@/domain/glance/catalogue';
import { widgetFace } from '@/domain/glance/faces';
import type { StudioPhone } from './phones';

/** The widgets and pending reminders, from what the app last handed to the phone. */
export function GlancePanel({ glance }: StudioPhone): ReactNode {
  const { snapshot, reminders } = useStore(glance);
  const [daysLater, setDaysLater] = useState(0);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <>
      <section className="card">
        <h2>Widgets</h2>
        <label>
          Days ahead: {daysLater}
          <input
            type="range"
            max={30}
            value={daysLater}
            onChange={({ target }) => setDaysLater(target.valueAsNumber)}
          />
        </label>
        {WIDGET_NAMES.map((name) => (
          <div key={name} className="row">
            <WidgetPicture
              name={name}
              face={widgetFace(name, snapshot, now + daysLater * DAY_MS)}
            />
          </div>
        ))}
      </section>
      <section className="card">
        <h2>Pending reminders</h2>
        <p>{reminders.length > 0 ? 'Click one to open it.' : 'None are scheduled.'}</p>
        {reminders.map(({ id, at, title, body, path }) => (
          <button key={id} className="reminder" onClick={() => glance.setState({ tapped: path })}>
            {localDay(at)} {localTime(at)}
            <b>{title}</b>
            {body}
          </button>
        ))}
      </section>
    </>
  );
}
