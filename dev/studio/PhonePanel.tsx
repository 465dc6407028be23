import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { NO_ENTITLEMENT } from '@/domain/entitlement';
import { PERMISSIONS } from '@/services/device/permissions';
import { activityOf } from '../browser/activity';
import { BIOMETRIC_OUTCOMES, controlsOf } from '../browser/controls';
import { expired, purchased, STORE_BEHAVIOURS } from '../sandboxStore';
import { GlancePanel } from './GlancePanel';

export function PhonePanel({ phone }: { phone: string }): ReactNode {
  const [{ controls, activity }] = useState(() => ({
    controls: controlsOf(phone),
    activity: activityOf(phone),
  }));
  const state = useStore(controls);
  const { lines } = useStore(activity);
  const set = controls.setState;
  const replace = (change: Partial<typeof state>) =>
    confirm(`Replace all that is on phone ${phone}?`) && set(change);

  return (
    <aside aria-label={`Controls of phone ${phone}`}>
      <h2>Phone {phone}</h2>
      <button onClick={() => replace({ seed: { sample: true }, purchase: purchased('yearly') })}>
        Load the sample journal
      </button>
      <button onClick={() => replace({ seed: {}, purchase: NO_ENTITLEMENT })}>Fresh install</button>
      <fieldset>
        <legend>Sandbox store</legend>
        <Choice
          label="Store"
          options={STORE_BEHAVIOURS}
          value={state.store}
          onChange={(store) => set({ store })}
        />
        <button
          disabled={!state.purchase.active}
          onClick={() => set({ purchase: expired(state.purchase) })}
        >
          Expire the purchase
        </button>
      </fieldset>
      <fieldset>
        <legend>Phone</legend>
        <button onClick={() => window.open('/', phone)}>Relaunch the app</button>
        <Check label="Offline" checked={state.offline} onChange={(offline) => set({ offline })} />
        <Check
          label="Disk full"
          checked={state.diskFull}
          onChange={(diskFull) => set({ diskFull })}
        />
        <Choice
          label="App is"
          options={['active', 'inactive', 'background']}
          value={state.presence}
          onChange={(presence) => set({ presence })}
        />
        <Choice
          label="Biometrics"
          options={BIOMETRIC_OUTCOMES}
          value={state.biometrics}
          onChange={(biometrics) => set({ biometrics })}
        />
        {PERMISSIONS.map((permission) => (
          <Check
            key={permission}
            label={`Deny ${permission}`}
            checked={state.denied.includes(permission)}
            onChange={(deny) =>
              set({
                denied: deny
                  ? [...state.denied, permission]
                  : state.denied.filter((other) => other !== permission),
              })
            }
          />
        ))}
      </fieldset>
      <GlancePanel phone={phone} />
      <ol reversed>
        {lines.map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ol>
    </aside>
  );
}

function Check({
  label,
  checked,
  onChange,
}: {
  label: string;
  checked: boolean;
  onChange(checked: boolean): void;
}): ReactNode {
  return (
    <label>
      <input
        type="checkbox"
        checked={checked}
        onChange={({ target }) => onChange(target.checked)}
      />{' '}
      {label}
    </label>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: readonly Value[];
  value: Value;
  onChange(value: Value): void;
}

function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <label>
      {label}{' '}
      <select value={value} onChange={({ target }) => onChange(target.value as Value)}>
        {options.map((option) => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  );
}
