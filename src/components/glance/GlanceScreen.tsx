import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import type { GlanceChoices } from '@/state/glance/glance';
import { useApp, useNow, useSetting } from '@/state/hooks';
import { ListGroup, ListRow, ToggleRow } from '@/ui/ListRow';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Section } from '@/ui/Section';
import { useAttempt } from '@/ui/useAttempt';
import { ReminderSettings } from './ReminderSettings';
import { WidgetGallery } from './WidgetGallery';

const HOW_TO_ADD =
  Platform.OS === 'android'
    ? 'Touch and hold your home screen, tap Widgets, then choose Fondays.'
    : 'Touch and hold your Home Screen, tap Edit, then Add Widget, and choose Fondays. The day count also fits your Lock Screen.';

export function GlanceScreen(): ReactNode {
  const { glance, privacy, formats, services } = useApp();
  const { choices, snapshot, reminders, isBlocked } = useStore(glance.shown);
  const isLockOn = useStore(privacy.lock.status, ({ enabled }) => enabled);
  const isSingle = useSetting('mode') === 'single';
  const now = useNow();
  const [reading, saving] = [useAttempt(), useAttempt()];
  const read = useEffectEvent(() => reading.run(glance.refresh));
  useEffect(() => void read(), []);
  const next = reminders.find(({ at }) => at > now);

  function choose(change: Partial<GlanceChoices>): void {
    // Begun outside the attempt, which would drop a choice made while another is being saved.
    const choosing = glance.choose(change);
    choosing.catch(() => saving.run(() => choosing));
  }

  return (
    <Screen title="Reminders and widgets" gap="sm">
      {choices && (
        <>
          <Section title="Reminders">
            {isBlocked && (
              <Notice
                tone="cream"
                icon="notifications-off-outline"
                message="Notifications are off for Fondays, so no reminder can reach you."
                action={{ label: 'Open Settings', onPress: services.system.openSettings }}
              />
            )}
            <ReminderSettings choices={choices} onChange={choose} />
            {next && (
              <Notice
                tone="sage"
                icon="notifications-outline"
                message={`Next reminder: ${formats.moment(next.at)}`}
              />
            )}
          </Section>
          <Section title="Widgets">
            <WidgetGallery snapshot={snapshot} moment={Date.parse(now)} />
            <ListGroup>
              <ListRow title="Add a widget" detail={HOW_TO_ADD} icon="grid-outline" tone="lilac" />
            </ListGroup>
          </Section>
          <Section title="Privacy">
            <ListGroup>
              {isLockOn && !isSingle ? (
                <ToggleRow
                  title="Show names and titles"
                  detail="In widgets and reminders, even with the app lock on"
                  icon="eye-outline"
                  tone="sage"
                  value={choices.titlesWhileLocked}
                  onChange={(titlesWhileLocked) => choose({ titlesWhileLocked })}
                />
              ) : (
                <ListRow
                  title={isSingle ? 'Only the day and time' : 'Names and titles are shown'}
                  detail={
                    isSingle
                      ? 'In Single mode, widgets and reminders never say who, what or where.'
                      : 'Turn on the app lock to keep them out of widgets and reminders.'
                  }
                  icon={isSingle ? 'eye-off-outline' : 'eye-outline'}
                  tone="sage"
                />
              )}
            </ListGroup>
          </Section>
        </>
      )}
    </Screen>
  );
}
