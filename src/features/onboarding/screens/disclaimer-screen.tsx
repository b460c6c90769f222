import { useNavigation } from '@react-navigation/native';

import { BrandMark } from '@/components/brand-mark';
import { Card } from '@/components/card';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { SectionLabel } from '@/components/section-label';
import { Text } from '@/components/text';

import { disclaimer } from '../lib/disclaimer';

export function DisclaimerScreen() {
  const navigation = useNavigation();
  return (
    <Screen title="Disclaimer">
      <Card>
        <BrandMark />
        <Text variant="cardTitle" role="heading">
          {disclaimer.title}
        </Text>
        <Text variant="small" color="secondary">
          {disclaimer.message}
        </Text>
      </Card>
      <SectionLabel>Before you walk away</SectionLabel>
      <ListGroup>
        <ListRow
          icon="warning"
          tone="warning"
          title="Check the signs"
          subtitle="Public data can be late or incomplete, and it leaves out temporary signs."
        />
        <ListRow
          icon="timer"
          title="Pay the meter"
          subtitle="The timer is only a reminder. Evenside doesn’t pay meters or tickets."
        />
        <ListRow
          icon="people"
          tone="success"
          title="Availability is an estimate"
          subtitle="Street colors come from drivers’ reports in the last hour."
        />
        <ListRow
          icon="call"
          tone="danger"
          title="In an emergency, call 911"
          subtitle="Alerts here can be delayed. They don’t replace official warnings."
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="library"
          tone="info"
          title="Data sources"
          subtitle="The public records behind the app"
          onPress={() => navigation.navigate('DataSources')}
        />
      </ListGroup>
    </Screen>
  );
}
