import { ActivityIndicator, View } from 'react-native';

import { ErrorState } from '@/components/error-state';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useCity } from '@/features/zones/api/use-city';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/use-theme';

import { CityMap } from '../components/city-map';

export function MapScreen() {
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: city, error, refetch } = useCity();

  if (city) {
    return <CityMap city={city} />;
  }
  if (error) {
    return (
      <Screen title="Map">
        <ErrorState title="Couldn’t load the map" error={error} onRetry={refetch} />
      </Screen>
    );
  }
  return (
    <View style={styles.placeholder}>
      <ActivityIndicator aria-label="Loading" color={colors.accent} />
      <Text variant="caption">Loading the map…</Text>
    </View>
  );
}

const useStyles = createStyles(({ map, spacing }) => ({
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    backgroundColor: map.land,
  },
}));
