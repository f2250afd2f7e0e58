import { ask } from '@/components/ui/Dialog';

/** Null when the driver goes back to the form. */
export function askAboutDuplicate(
  known: { name: string; hidden: boolean },
  detail: string,
): Promise<'use' | 'add' | null> {
  return ask({
    title: known.hidden ? `You hid ${known.name}` : `${known.name} is already listed`,
    message: `${detail}. Using it keeps your stops and scores together.`,
    choices: [
      { value: 'use', label: known.hidden ? 'Bring it back' : 'Use that one' },
      { value: 'add', label: 'Add mine anyway', kind: 'secondary' },
    ],
  });
}
