import { View } from 'react-native';

import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { Text } from '@/components/text';
import { createStyles } from '@/theme/create-styles';

import type { AlternateSideSummary } from '../lib/describe-alternate-side';
import { SCHEDULE_KINDS, type Side } from '../lib/schedule';
import { StreetDiagram } from './street-diagram';

interface AlternateSideCardProps {
  summary: AlternateSideSummary;
  ownSide: Side | null | undefined;
}

export function AlternateSideCard({ summary, ownSide }: AlternateSideCardProps) {
  const styles = useStyles();
  const { overline, headline, detail, night, sweepingNote } = summary;

  return (
    <Card aria-label="Alternate-side parking">
      {night?.isSnowEmergency && (
        <Banner
          tone="danger"
          icon="snow"
          title="Snow emergency"
          message="The rule applies on every street, downtown too."
        />
      )}
      <View style={styles.texts}>
        <Text variant="overline">{overline}</Text>
        <Text variant="title" role="heading">
          {headline}
        </Text>
        <Text variant="caption">{detail}</Text>
      </View>
      {night && <StreetDiagram night={night} ownSide={ownSide} />}
      {!!sweepingNote && (
        <Banner tone="warning" icon={SCHEDULE_KINDS.sweeping.icon} message={sweepingNote} />
      )}
    </Card>
  );
}

const useStyles = createStyles(() => ({ texts: { gap: 2 } }));
