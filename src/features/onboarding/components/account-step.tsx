import { Button } from '@/components/button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { createStyles } from '@/theme/create-styles';

import { StepLayout } from './step-layout';
import { StreetIllustration } from './street-illustration';

interface AccountStepProps {
  onSignIn(): void;
  onSkip(): void;
}

export function AccountStep({ onSignIn, onSkip }: AccountStepProps) {
  const styles = useStyles();
  return (
    <StepLayout
      stepNumber={3}
      illustration={
        <StreetIllustration>
          <ListGroup style={styles.examples}>
            <ListRow
              icon="alarm"
              tone="success"
              title="10 minutes left"
              subtitle="Meter reminder"
            />
            <ListRow icon="moon" title="Even side tonight" subtitle="Alternate-side parking" />
            <ListRow
              icon="brush"
              tone="warning"
              title="Sweeping tomorrow"
              subtitle="Near your home"
            />
          </ListGroup>
        </StreetIllustration>
      }
      title="Get a reminder before you get a ticket."
      message="Sign in for reminders, and to save your cars, tickets and favorite spots. The map and alerts work without an account."
      actions={
        <>
          <Button label="Sign in" onPress={onSignIn} />
          <Button label="Skip" variant="text" onPress={onSkip} />
        </>
      }
    />
  );
}

const useStyles = createStyles(({ shadows }) => ({
  examples: { width: '100%', maxWidth: 270, boxShadow: shadows.floating },
}));
