import { View } from 'react-native';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Row } from '@/components/row';
import { StatusChip } from '@/components/status-chip';
import { Text } from '@/components/text';
import { TileGrid } from '@/components/tile-grid';
import { REPORT_STATUSES } from '@/features/reports/lib/report';
import { formatCount } from '@/lib/format-number';
import { formatAge } from '@/lib/format-time';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';
import { SyncBadge } from '@/sync/components/sync-badge';
import { useQueuedWrites } from '@/sync/use-queued-writes';
import { createStyles } from '@/theme/create-styles';

import { useModerateReport } from '../api/use-moderate-report';
import { type FlaggedReport, MODERATION_RESOURCE } from '../api/use-moderation-queue';
import { describeModeration } from '../lib/describe-moderation';

export function FlaggedReportCard({ report }: { report: FlaggedReport }) {
  const styles = useStyles();
  const now = useNow(MINUTE_MS);
  const moderateReport = useModerateReport();
  const { id, note, hidden, flagCount, needsReview } = report;
  const isPending = useQueuedWrites(MODERATION_RESOURCE).some(({ recordId }) => recordId === id);
  const zoneName = report.zoneName ?? 'Not on a parking block';
  const history = describeModeration(report, now);

  return (
    <Card aria-label={`Report at ${zoneName}`}>
      <View>
        <Text variant="bodyStrong">{zoneName}</Text>
        <Text variant="caption">
          Reported “{REPORT_STATUSES[report.status].label}” · {formatAge(report.observedAt, now)}
        </Text>
      </View>
      <Text color={note ? 'text' : 'caption'} style={styles.note}>
        {note || 'No note'}
      </Text>
      <Row isWrapping>
        {flagCount > 0 && (
          <StatusChip icon="flag" tone="warning" label={formatCount(flagCount, 'flag')} />
        )}
        {hidden ? (
          <StatusChip icon="eye-off" tone="danger" label="Hidden" />
        ) : (
          <StatusChip icon="eye" label="Visible" />
        )}
        {isPending && <SyncBadge sync={{ status: 'pending' }} />}
      </Row>
      {history && <Text variant="caption">{history}</Text>}
      <TileGrid>
        {(needsReview || hidden) && (
          <Button
            variant="outlined"
            isCompact
            label={hidden ? 'Restore' : 'Clear flags'}
            isDisabled={isPending}
            onPress={() => moderateReport(id, 'restore')}
          />
        )}
        {(needsReview || !hidden) && (
          <Button
            variant="tonal"
            isCompact
            label={hidden ? 'Keep hidden' : 'Hide'}
            isDisabled={isPending}
            onPress={() => moderateReport(id, 'hide')}
          />
        )}
      </TileGrid>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  note: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.input },
}));
