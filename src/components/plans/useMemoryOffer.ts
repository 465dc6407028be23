import { router } from 'expo-router';
import type { Day } from '@/domain/days';
import { useApp } from '@/state/hooks';
import { useOverlays } from '@/ui/Overlays';
import { editorRoute, KIND_LOOKS } from '../records/kindLooks';

type Completed = { from: string; title: string; date: Day };

/** Gives a function that offers to turn something just completed into a memory. */
export function useMemoryOffer(): (completed: Completed) => Promise<void> {
  const { system } = useApp().services;
  const { ask } = useOverlays();
  return async (completed) => {
    system.haptic('success');
    const wanted = await ask({
      title: 'Make it a memory?',
      message: `“${completed.title}” is done. Add a photo and a few words while it's fresh.`,
      answers: [
        { value: true, label: 'Create memory', icon: KIND_LOOKS.memory.icon, variant: 'primary' },
      ],
      dismissLabel: 'Not now',
    });
    if (wanted) router.navigate(editorRoute('memory', completed));
  };
}
