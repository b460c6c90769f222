import { StatusChip } from '@/components/status-chip';

import { REPORT_STATUSES, type ReportStatus } from '../lib/report';

export function ReportStatusChip({ status }: { status: ReportStatus }) {
  const { label, tone } = REPORT_STATUSES[status];
  return <StatusChip label={label} tone={tone} />;
}
