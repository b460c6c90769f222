import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/api-error';
import { Banner } from '@/components/banner';
import { InlineAction } from '@/components/inline-action';
import { SectionLabel } from '@/components/section-label';
import { Skeleton } from '@/components/skeleton';
import { Text } from '@/components/text';
import { useLocation } from '@/features/map/hooks/use-location';
import { getDistanceToZone, type Zone } from '@/features/zones/lib/zone';
import { spacing } from '@/theme/metrics';

import { useZoneReports } from '../api/use-zone-reports';
import { useFlagReport } from '../hooks/use-flag-report';
import { MAX_ZONE_DISTANCE_METERS } from '../lib/report';
import { ReportSheet } from './report-sheet';
import { ZoneReportRow } from './zone-report-row';

const COLLAPSED_REPORT_COUNT = 5;

/** The reports section of Zone Detail, with its own Report sheet. */
export function ZoneReports({ zone }: { zone: Zone }) {
  const { reports, isLoading, error, refetch } = useZoneReports(zone.id);
  const { position } = useLocation();
  const flagReport = useFlagReport();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);

  // A report posts at the phone's position, so it would miss a zone that is out of range.
  const canReport =
    !zone.isRetired && (!position || getDistanceToZone(position, zone) <= MAX_ZONE_DISTANCE_METERS);
  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  const needsMoreReports = zone.kind === 'curb' && reports.length < 2;

  return (
    <View>
      <SectionLabel
        trailing={
          canReport && <InlineAction label="Add a report" onPress={() => setIsSheetOpen(true)} />
        }
      >
        Reports · last 60 min
      </SectionLabel>
      <View style={styles.content}>
        {reports.length > 0 && (
          <View role="list" aria-label="Reports">
            {visibleReports.map((report) => (
              <ZoneReportRow key={report.id} report={report} onFlag={() => flagReport(report.id)} />
            ))}
          </View>
        )}
        {visibleReports.length < reports.length && (
          <InlineAction label={`Show all ${reports.length}`} onPress={() => setIsExpanded(true)} />
        )}
        {isLoading && <Skeleton height={52} />}
        {error && (
          <Banner
            tone="neutral"
            message={getErrorMessage(error)}
            action={{ label: 'Retry', onPress: () => void refetch() }}
          />
        )}
        {!isLoading && !error && (reports.length === 0 || needsMoreReports) && (
          <Text variant="caption">
            {reports.length === 0 && 'No reports in the last hour. '}
            {needsMoreReports && 'It takes two reports to rate a block.'}
          </Text>
        )}
      </View>
      <ReportSheet zone={zone} isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm, marginTop: spacing.sm } });
