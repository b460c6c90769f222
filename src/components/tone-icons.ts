import type { Tone } from '@/theme/palettes';

import type { IconName } from './icon';

export const toneIcons: Record<Tone, IconName> = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};
