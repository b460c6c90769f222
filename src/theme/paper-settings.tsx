import Ionicons from '@expo/vector-icons/Ionicons';

/** The Material icon names that the calendar requests. */
const ioniconNames: Record<string, keyof typeof Ionicons.glyphMap> = {
  'chevron-down': 'chevron-down',
  'chevron-left': 'chevron-back',
  'chevron-right': 'chevron-forward',
  'chevron-up': 'chevron-up',
  'menu-down': 'chevron-down',
  'menu-up': 'chevron-up',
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
