import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AttributeTile } from '@/components/attribute-tile';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { TileGrid } from '@/components/tile-grid';
import { useOpenLink } from '@/components/use-open-link';
import { formatDayTime } from '@/lib/format-time';
import { capitalizeFirst } from '@/lib/text';
import { spacing } from '@/theme/metrics';

import { useAlertDetails } from '../hooks/use-alert-details';
import type { Alert } from '../lib/alert';
import {
  getAlertIcon,
  hasStatedEnd,
  SEVERITY_STYLES,
  splitParagraphs,
} from '../lib/describe-alert';

export function AlertDetails({ alert }: { alert: Alert }) {
  const navigation = useNavigation();
  const openLink = useOpenLink();
  const { now, timeZone, coveredPlaces } = useAlertDetails(alert);
  const { label, tone } = SEVERITY_STYLES[alert.severity];
  const { url } = alert;
  const formatInstant = (instant: string) => capitalizeFirst(formatDayTime(instant, now, timeZone));

  return (
    <>
      <Card stripe={tone} style={styles.summary}>
        <Row justify="space-between">
          <IconTile icon={getAlertIcon(alert)} tone={tone} />
          <StatusChip label={label} tone={tone} />
        </Row>
        <View style={styles.section}>
          <Text variant={hasStatedEnd(alert) ? 'title' : 'cardTitle'} role="heading">
            {alert.title}
          </Text>
          <Text variant="caption">{alert.publisher}</Text>
        </View>
        <TileGrid>
          {Date.parse(alert.effective) > now ? (
            <AttributeTile
              icon="time-outline"
              label="Starts"
              value={formatInstant(alert.effective)}
            />
          ) : (
            <AttributeTile
              icon="time-outline"
              label="Posted"
              value={formatInstant(alert.issuedAt)}
            />
          )}
          <AttributeTile
            icon="hourglass-outline"
            label={hasStatedEnd(alert) ? 'Ends' : 'Listed until'}
            value={formatInstant(alert.expires)}
          />
        </TileGrid>
        {alert.areaRings && (
          <Banner
            icon="location"
            tone={coveredPlaces ? tone : 'neutral'}
            message={coveredPlaces ?? 'Covers part of the area. See the details below.'}
          />
        )}
      </Card>
      {alert.isSnowEmergency && (
        <Card>
          <Paragraphs heading="What to do" text={alert.summary} />
          <Button
            label="See tonight’s side"
            onPress={() => navigation.navigate('Tabs', { screen: 'Rules' }, { pop: true })}
          />
        </Card>
      )}
      {!!alert.instruction && (
        <Card>
          <Paragraphs heading="What to do" text={alert.instruction} />
        </Card>
      )}
      {!!alert.body && (
        <Card>
          <Paragraphs heading="Details" text={alert.body} />
        </Card>
      )}
      {!!url && (
        <Button
          label="Read the full notice"
          variant="outlined"
          icon="open-outline"
          onPress={() => openLink(url)}
        />
      )}
    </>
  );
}

function Paragraphs({ heading, text }: { heading: string; text: string }) {
  return (
    <>
      <Text variant="subhead" role="heading">
        {heading}
      </Text>
      {splitParagraphs(text).map((paragraph, index) => (
        <View key={index} style={styles.section}>
          {!!paragraph.label && <Text variant="overline">{paragraph.label}</Text>}
          <Text color="secondary" selectable>
            {paragraph.text}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: spacing.lg + spacing.xs },
  section: { gap: 2 },
});
