import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Switch } from './inputs';
import type { StudioPhone } from './phones';

/** One phone's iframe, with its Offline and Relaunch controls. */
export function PhoneFrame({ phone: { name, controls } }: { phone: StudioPhone }): ReactNode {
  const isOffline = useStore(controls, (state) => state.offline);
  return (
    <section className="phone" aria-label={`Phone ${name}`}>
      <header>
        <h2>Phone {name}</h2>
        <Switch
          label="Offline"
          checked={isOffline}
          onChange={(offline) => controls.setState({ offline })}
        />
        <button onClick={() => window.open('/', name)}>Relaunch</button>
      </header>
      <iframe title={`Screen of phone ${name}`} name={name} src="/" />
    </section>
  );
}
