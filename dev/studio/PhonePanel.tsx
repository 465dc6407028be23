import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { planName } from '@/components/paywall/products';
import { NO_ENTITLEMENT } from '@/domain/entitlement';
import { capitalised } from '@/domain/text';
import { PERMISSIONS } from '@/services/device/permissions';
import type { Controls } from '../browser/controls';
import { expired, purchased } from '../sandboxStore';
import { GlancePanel } from './GlancePanel';
import { Select, Switch } from './inputs';
import type { StudioPhone } from './phones';

/** Everything that can be changed or observed on one phone. */
export function PhonePanel({ phone }: { phone: StudioPhone }): ReactNode {
  return (
    <>
      <DataControls {...phone} />
      <StoreControls {...phone} />
      <DeviceControls {...phone} />
      <PermissionControls {...phone} />
      <ActivityLog {...phone} />
      <GlancePanel {...phone} />
    </>
  );
}

function DataControls({ name, controls }: StudioPhone): ReactNode {
  function replaceData(change: Partial<Controls>): void {
    if (confirm(`Replace everything on phone ${name}?`)) controls.setState(change);
  }
  return (
    <section className="card">
      <h2>Data</h2>
      <button
        onClick={() => replaceData({ seed: { sample: true }, purchase: purchased('yearly') })}
      >
        Load the sample journal
      </button>
      <button onClick={() => replaceData({ seed: {}, purchase: NO_ENTITLEMENT })}>
        Reset to a fresh install
      </button>
    </section>
  );
}

function StoreControls({ controls }: StudioPhone): ReactNode {
  const { store, purchase } = useStore(controls);
  return (
    <section className="card">
      <h2>Sandbox store</h2>
      <Select
        label="The store"
        options={{ sell: 'Sells', cancel: 'Cancels', unreachable: 'Is unreachable' }}
        value={store}
        onChange={(store) => controls.setState({ store })}
      />
      <div className="row">
        Purchase: {planName(purchase)}
        <button
          disabled={!purchase.active}
          onClick={() => controls.setState({ purchase: expired(purchase) })}
        >
          Expire
        </button>
      </div>
      <p>The app notices an expiry when it is relaunched.</p>
    </section>
  );
}

function DeviceControls({ controls }: StudioPhone): ReactNode {
  const { presence, biometrics, diskFull } = useStore(controls);
  return (
    <section className="card">
      <h2>Device</h2>
      <Select
        label="The app is"
        options={{
          active: 'On screen',
          inactive: 'In the switcher',
          background: 'In the background',
        }}
        value={presence}
        onChange={(presence) => controls.setState({ presence })}
      />
      <Select
        label="Biometrics"
        options={{ pass: 'Pass', fail: 'Fail', absent: 'Not set up' }}
        value={biometrics}
        onChange={(biometrics) => controls.setState({ biometrics })}
      />
      <Switch
        label="Disk full"
        checked={diskFull}
        onChange={(diskFull) => controls.setState({ diskFull })}
      />
    </section>
  );
}

function PermissionControls({ controls }: StudioPhone): ReactNode {
  const { denied } = useStore(controls);
  return (
    <section className="card">
      <h2>Permissions</h2>
      {PERMISSIONS.map((permission) => {
        const others = denied.filter((other) => other !== permission);
        return (
          <Switch
            key={permission}
            label={capitalised(permission)}
            checked={!denied.includes(permission)}
            onChange={(isAllowed) =>
              controls.setState({ denied: isAllowed ? others : [...others, permission] })
            }
          />
        );
      })}
    </section>
  );
}

function ActivityLog({ activity }: StudioPhone): ReactNode {
  const { lines } = useStore(activity);
  return (
    <section className="card">
      <h2>Handed to the phone</h2>
      {lines.length === 0 && <p>Shared text and opened links show up here.</p>}
      {lines.map((line, index) => (
        <div key={index}>{line}</div>
      ))}
    </section>
  );
}
