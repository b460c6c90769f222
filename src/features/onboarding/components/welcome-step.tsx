import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { createStyles } from '@/theme/create-styles';

import { disclaimer } from '../lib/disclaimer';
import { StepLayout } from './step-layout';
import { StreetIllustration } from './street-illustration';

export function WelcomeStep({ onContinue }: { onContinue(): void }) {
  const styles = useStyles();

  return (
    <StepLayout
      stepNumber={1}
      illustration={
        <StreetIllustration>
          <Card style={styles.example}>
            <Text variant="overline">You can park until</Text>
            <Text variant="title" color="success">
              4:00 PM today
            </Text>
          </Card>
        </StreetIllustration>
      }
      title="Know where to park, and when to move."
      message="Time limits, meters, street sweeping and winter rules for each side of the street."
      actions={<Button label="I understand" onPress={onContinue} />}
    >
      <ListGroup>
        <ListRow icon="information-circle" title={disclaimer.title} subtitle={disclaimer.message} />
      </ListGroup>
    </StepLayout>
  );
}

const useStyles = createStyles(({ shadows, spacing }) => ({
  example: { gap: 2, paddingHorizontal: spacing.xl, boxShadow: shadows.floating },
}));
