import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { GlanceLinks } from '@/components/glance/GlanceLinks';
import { FondaysContext } from '@/state/hooks';

test("a widget's link leaves the past journal that is being visited", () => {
  const visiting = createStore(() => ({ journalId: 'past' }));
  const services = { glance: { onReminderTapped: jest.fn() } };
  render(
    <FondaysContext value={{ services, visiting }}>
      <GlanceLinks />
    </FondaysContext>,
  );
  const [, onUrl] = Linking.addEventListener.mock.lastCall;
  onUrl({ url: 'fondays:///home' });
  expect(visiting.getState().journalId).toBeNull();
});
