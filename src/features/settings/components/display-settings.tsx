import { ListGroup } from '@/components/list-group';
import { RadioRow } from '@/components/radio-row';
import { SectionLabel } from '@/components/section-label';
import { useErrorToast } from '@/components/use-error-toast';
import { useProfile } from '@/features/auth/api/use-profile';
import { useDevicePreferences } from '@/lib/device-preferences';
import type { ThemePreference, Units } from '@/lib/device-preferences-storage';

const THEME_OPTIONS: { value: ThemePreference; title: string }[] = [
  { value: 'system', title: 'System' },
  { value: 'light', title: 'Light' },
  { value: 'dark', title: 'Dark' },
];
const UNIT_OPTIONS: { value: Units; title: string }[] = [
  { value: 'imperial', title: 'Miles' },
  { value: 'metric', title: 'Kilometers' },
];

export function DisplaySettings() {
  const { preferences, updatePreferences } = useDevicePreferences();
  const { profile, updateProfile } = useProfile();
  const showErrorToast = useErrorToast();

  function selectTheme(theme: ThemePreference) {
    updatePreferences({ theme });
    if (!profile || profile.theme === theme) return;
    updateProfile({ theme }).catch((error: unknown) =>
      showErrorToast('Couldn’t save the theme', error),
    );
  }

  return (
    <>
      <SectionLabel>Theme</SectionLabel>
      <ListGroup radioGroupLabel="Theme">
        {THEME_OPTIONS.map(({ value, title }) => (
          <RadioRow
            key={value}
            title={title}
            isSelected={value === preferences.theme}
            onPress={() => selectTheme(value)}
          />
        ))}
      </ListGroup>
      <SectionLabel>Distances</SectionLabel>
      <ListGroup radioGroupLabel="Distances">
        {UNIT_OPTIONS.map(({ value, title }) => (
          <RadioRow
            key={value}
            title={title}
            isSelected={value === preferences.units}
            onPress={() => updatePreferences({ units: value })}
          />
        ))}
      </ListGroup>
    </>
  );
}
