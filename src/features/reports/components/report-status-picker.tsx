import { Icon } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { createStyles } from '@/theme/create-styles';
import { useTheme } from '@/theme/use-theme';

import { REPORT_STATUSES, type ReportStatus } from '../lib/report';

const STATUS_ORDER: ReportStatus[] = ['open', 'few', 'full'];

interface ReportStatusPickerProps {
  value: ReportStatus | null;
  onChange(status: ReportStatus): void;
}

export function ReportStatusPicker({ value, onChange }: ReportStatusPickerProps) {
  const styles = useStyles();
  const { tones } = useTheme();
  return (
    <Row role="radiogroup" aria-label="Parking status" align="stretch">
      {STATUS_ORDER.map((status) => {
        const { label, tone, icon } = REPORT_STATUSES[status];
        const isSelected = status === value;
        const selectedStyle = { backgroundColor: tones[tone].fill, borderColor: tones[tone].text };
        return (
          <PressableScale
            key={status}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => onChange(status)}
            style={[styles.option, isSelected && selectedStyle]}
          >
            <Icon name={icon} size={30} color={tone} />
            <Text
              variant="label"
              weight="semibold"
              align="center"
              color={isSelected ? tone : 'text'}
            >
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: colors.input,
    backgroundColor: colors.input,
  },
}));
