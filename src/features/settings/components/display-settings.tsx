import { getErrorMessage } from '@/api/api-error';
import { Card } from '@/components/card';
import { Field } from '@/components/field';
import { type ChipOption, FilterChips } from '@/components/filter-chips';
import { useToast } from '@/components/toast';
import { useProfile } from '@/features/auth/api/use-profile';
import { useDevicePreferences } from '@/lib/device-preferences';
import type { ThemePreference, Units } from '@/lib/device-preferences-storage';

const THEME_OPTIONS: ChipOption<ThemePreference>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];
const UNIT_OPTIONS: ChipOption<Units>[] = [
  { value: 'imperial', label: 'Miles' },
  { value: 'metric', label: 'Kilometers' },
];

export function DisplaySettings() {
  const { preferences, updatePreferences } = useDevicePreferences();
  const { profile, updateProfile } = useProfile();
  const showToast = useToast();

  function selectTheme(theme: ThemePreference) {
    updatePreferences({ theme });
    if (!profile || profile.theme === theme) return;
    updateProfile({ theme }).catch((error: unknown) =>
      showToast({
        tone: 'danger',
        title: 'Couldn’t save the theme',
        message: getErrorMessage(error),
      }),
    );
  }

  return (
    <Card>
      <Field label="Theme">
        <FilterChips
          label="Theme"
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={selectTheme}
          isWrapping
        />
      </Field>
      <Field label="Distances">
        <FilterChips
          label="Distances"
          options={UNIT_OPTIONS}
          value={preferences.units}
          onChange={(units) => updatePreferences({ units })}
          isWrapping
        />
      </Field>
    </Card>
  );
}
