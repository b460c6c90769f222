import Ionicons from '@expo/vector-icons/Ionicons';

/** The Material icon names that the date and time pickers request. */
const ioniconNames: Record<string, keyof typeof Ionicons.glyphMap> = {
  calendar: 'calendar-outline',
  'calendar-blank': 'calendar-outline',
  'chevron-down': 'chevron-down',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'clock-outline': 'time-outline',
  close: 'close',
  'keyboard-outline': 'keypad-outline',
  'menu-down': 'caret-down',
  'menu-up': 'caret-up',
  'pencil-outline': 'pencil-outline',
};

function renderIcon({ name, color, size }: { name: string; color?: string; size: number }) {
  return (
    <Ionicons
      aria-hidden
      name={ioniconNames[name] ?? 'ellipse-outline'}
      color={color}
      size={size}
    />
  );
}

export const paperSettings = { icon: renderIcon };
