import type { ReactNode } from 'react';
import { PhonePanel } from './PhonePanel';
import { STUDIO_STYLES } from './styles';

/** Two phones side by side, each with its controls, and the inbox between them. */
export default function Studio(): ReactNode {
  const inboxUrl = process.env.EXPO_PUBLIC_INBOX_URL;
  return (
    <main className="studio">
      <style>{STUDIO_STYLES}</style>
      <PhonePanel phone="A" />
      <iframe className="phone" title="Phone A" name="A" src="/" />
      {inboxUrl && <iframe className="inbox" title="Mail inbox" src={inboxUrl} />}
      <iframe className="phone" title="Phone B" name="B" src="/" />
      <PhonePanel phone="B" />
    </main>
  );
}
