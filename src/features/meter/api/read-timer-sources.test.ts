import { QueryClient } from '@tanstack/react-query';

import { buildZoneFeature } from '../../../../dev/testing/zone-fixtures';
import { readZone } from './read-timer-sources';

test.each([
  [1000, 'from-tile'],
  [3000, 'from-zone'],
])('a zone fetched at %d beside a tile fetched at 2000 has the rule %s', (updatedAt, ruleId) => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const feature = buildZoneFeature('zone', { ruleIds: ['from-zone'] });
  const features = [buildZoneFeature('zone', { ruleIds: ['from-tile'] })];
  queryClient.setQueryData(['zones', 'zone'], { feature }, { updatedAt });
  queryClient.setQueryData(['tiles', 'tile'], { features }, { updatedAt: 2000 });

  expect(readZone({ queryClient }, 'zone').ruleIds).toEqual([ruleId]);
});
