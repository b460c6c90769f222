import { View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { formatAge } from '@/lib/format-time';
import { joinDetails } from '@/lib/text';
import { MINUTE_MS } from '@/lib/time-units';
import { useNow } from '@/lib/use-now';
import { SyncBadge } from '@/sync/components/sync-badge';
import { createStyles } from '@/theme/create-styles';

import type { ZoneReport } from '../api/use-zone-reports';
import { REPORT_STATUSES } from '../lib/report';
import { ReportStatusChip } from './report-status-chip';

export function ZoneReportRow({ report, onFlag }: { report: ZoneReport; onFlag(): void }) {
  const styles = useStyles();
  const age = formatAge(report.observedAt, useNow(MINUTE_MS));
  const { status, note, isOwn, isFlagged, isPending } = report;

  return (
    <Row role="listitem" style={styles.row}>
      <View style={styles.content}>
        <Row isWrapping>
          <ReportStatusChip status={status} />
          <Text variant="caption">
            {joinDetails(age, isOwn ? 'Your report' : null, isFlagged ? 'Flagged' : null)}
          </Text>
          {isPending && <SyncBadge sync={{ status: 'pending' }} />}
        </Row>
        {note !== '' && <Text variant="small">{note}</Text>}
      </View>
      {!isOwn && (
        <IconButton
          icon={isFlagged ? 'flag' : 'flag-outline'}
          label={`Flag report: ${REPORT_STATUSES[status].label}, ${age}`}
          size={20}
          color="caption"
          isDisabled={isFlagged}
          onPress={onFlag}
          style={styles.flag}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { minHeight: 52, borderTopWidth: 1, borderColor: colors.border },
  content: { flex: 1, gap: spacing.xs, paddingVertical: spacing.md },
  flag: { marginRight: -spacing.md },
}));
