import type { Schema } from '@/api/types';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useOpenLink } from '@/components/use-open-link';
import { isDataOutdated } from '@/features/zones/lib/is-data-outdated';
import { formatAge } from '@/lib/format-time';

export function SourceRow({ source, now }: { source: Schema<'DataSource'>; now: number }) {
  const openLink = useOpenLink();
  const { title, url, lastSuccessAt } = source;
  const isOutdated = isDataOutdated(lastSuccessAt, now);
  const status = lastSuccessAt ? `Updated ${formatAge(lastSuccessAt, now)}` : 'Not loaded yet';

  return (
    <ListRow
      role="link"
      title={title}
      trailing={<Icon name="open-outline" size={18} color="caption" />}
      onPress={() => openLink(url)}
    >
      <Text variant="caption" color={isOutdated || !lastSuccessAt ? 'warning' : 'caption'}>
        {isOutdated ? `${status} · may be outdated` : status}
      </Text>
    </ListRow>
  );
}
