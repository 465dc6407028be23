import { useFonts } from 'expo-font';
import { useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { fontFiles } from '@/theme/fonts';
import { darkTheme, lightTheme } from '@/theme/tokens';
import { ThemeContext } from '@/theme/useTheme';
import { Guide } from './Guide';
import { PhoneFrame } from './PhoneFrame';
import { PhonePanel } from './PhonePanel';
import { PHONES, type StudioPhone } from './phones';
import { buildStudioStyles } from './styles';

/** Two phones side by side, with a guide, their controls and the mail inbox. */
export default function Studio(): ReactNode {
  useFonts(fontFiles);
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [selectedPhone, setSelectedPhone] = useState<StudioPhone | null>(null);
  return (
    <ThemeContext value={theme}>
      <main className="studio">
        <style>{buildStudioStyles(theme)}</style>
        <aside>
          <h1>Fondays studio</h1>
          <nav>
            {[null, ...PHONES].map((phone) => {
              const label = phone ? `Phone ${phone.name}` : 'Guide';
              return (
                <button
                  key={label}
                  aria-pressed={phone === selectedPhone}
                  onClick={() => setSelectedPhone(phone)}
                >
                  {label}
                </button>
              );
            })}
          </nav>
          <div className="panel">
            {selectedPhone ? <PhonePanel phone={selectedPhone} /> : <Guide />}
          </div>
          <Inbox />
        </aside>
        {PHONES.map((phone) => (
          <PhoneFrame key={phone.name} phone={phone} />
        ))}
      </main>
    </ThemeContext>
  );
}

function Inbox(): ReactNode {
  const inboxUrl = process.env.EXPO_PUBLIC_INBOX_URL;
  return inboxUrl ? (
    <section className="card">
      <h2>Mail inbox</h2>
      <iframe className="inbox" title="Mail inbox" src={inboxUrl} />
    </section>
  ) : (
    <section className="card warning">
      <h2>No sync server</h2>
      Sign-in and linking are off. Start PostgreSQL or set DATABASE_URL, then run npm run dev again.
    </section>
  );
}
