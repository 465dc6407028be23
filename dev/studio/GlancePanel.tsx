import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { WidgetPicture } from '@/components/glance/WidgetPicture';
import { DAY_MS, localDay, localTime, MINUTE_MS } from '@/domain/days';
import { WIDGET_NAMES } from '@/domain/glance/catalogue';
import { widgetFace } from '@/domain/glance/faces';
import { fontFiles } from '@/theme/fonts';
import { darkTheme, lightTheme } from '@/theme/tokens';
import { ThemeContext } from '@/theme/useTheme';
import { outsideOf } from '../browser/glance';

/** The widgets and pending reminders, from what the app last handed to the phone. */
export function GlancePanel({ phone }: { phone: string }): ReactNode {
  useFonts(fontFiles);
  const [outside] = useState(() => outsideOf(phone));
  const { snapshot, reminders } = useStore(outside);
  const [daysLater, setDaysLater] = useState(0);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <ThemeContext value={useColorScheme() === 'dark' ? darkTheme : lightTheme}>
      <fieldset>
        <legend>Widgets</legend>
        <label>
          Days with the app closed: {daysLater}
          <input
            type="range"
            max={30}
            value={daysLater}
            onChange={({ target }) => setDaysLater(target.valueAsNumber)}
          />
        </label>
        {WIDGET_NAMES.map((name) => (
          <div key={name} style={{ display: 'flex', minWidth: 0 }}>
            <WidgetPicture
              name={name}
              face={widgetFace(name, snapshot, now + daysLater * DAY_MS)}
            />
          </div>
        ))}
      </fieldset>
      <details>
        <summary>Pending reminders: {reminders.length}</summary>
        {reminders.map(({ id, at, title, body, path }) => (
          <button
            key={id}
            style={{ width: '100%', marginTop: 4, textAlign: 'left', overflowWrap: 'anywhere' }}
            onClick={() => outside.setState({ tapped: path })}
          >
            {localDay(at)} {localTime(at)}
            <br />
            <b>{title}</b>
            <br />
            {body}
          </button>
        ))}
      </details>
    </ThemeContext>
  );
}
