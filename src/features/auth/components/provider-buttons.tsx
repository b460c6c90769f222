import { View } from 'react-native';

import { getErrorMessage } from '@/api/api-error';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { capitalizeFirst } from '@/lib/text';
import { createStyles } from '@/theme/create-styles';

import { useSocialSignIn } from '../api/use-social-sign-in';

/** One button for each identity provider that the server is configured for. */
export function ProviderButtons() {
  const styles = useStyles();
  const { providers, activeProvider, error, startSignIn } = useSocialSignIn();
  if (providers.length === 0) return null;

  return (
    <View style={styles.list}>
      <Row gap="md">
        <View style={styles.divider} />
        <Text variant="caption">or</Text>
        <View style={styles.divider} />
      </Row>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {providers.map((provider) => (
        <Button
          key={provider}
          label={`Continue with ${capitalizeFirst(provider)}`}
          icon={`logo-${provider}`}
          variant="outlined"
          isLoading={provider === activeProvider}
          isDisabled={activeProvider !== null && provider !== activeProvider}
          onPress={() => startSignIn(provider)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  list: { gap: spacing.md },
  divider: { flex: 1, height: 1, backgroundColor: colors.track },
}));
