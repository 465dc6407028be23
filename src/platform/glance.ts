import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Glance } from '@/services/device/glance';
import { showAndroidWidgets } from '@/widgets/androidWidgets';
import { showIosWidgets } from '@/widgets/iosWidgets';
import {
  askToRemind,
  clearReminders,
  mayRemind,
  onMidnight,
  onReminderTapped,
  setReminders,
} from './reminders';
import { discardEveryTemporaryFile } from './temporaryFiles';

// In turn, so that an update under way can't put back what `clear` removes.
const inTurn = pLimit(1);

const showWidgets: Glance['showWidgets'] = (snapshot) =>
  Platform.OS === 'ios' ? showIosWidgets(snapshot) : showAndroidWidgets(snapshot);

export const glance: Glance = {
  showWidgets: (snapshot) => inTurn(showWidgets, snapshot),
  mayRemind,
  askToRemind,
  setReminders: (reminders) => inTurn(setReminders, reminders),
  onReminderTapped,
  onMidnight,
  async clear() {
    await inTurn(() =>
      Promise.allSettled([showWidgets(null), clearReminders(), discardEveryTemporaryFile()]),
    );
  },
};
