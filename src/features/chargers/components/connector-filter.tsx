import { type ChipOption, FilterChips } from '@/components/filter-chips';

import { useConnectorFilter } from '../hooks/use-connector-filter';
import { CONNECTOR_NAMES, type ConnectorType } from '../lib/charger';

const FILTERABLE_TYPES: ConnectorType[] = ['j1772', 'ccs', 'nacs', 'chademo'];
const OPTIONS: ChipOption<ConnectorType | null>[] = [
  { value: null, label: 'Any plug' },
  ...FILTERABLE_TYPES.map((value) => ({ value, label: CONNECTOR_NAMES[value] })),
];

export function ConnectorFilter() {
  const { connectorType, setConnectorType } = useConnectorFilter();
  return (
    <FilterChips label="Plug" options={OPTIONS} value={connectorType} onChange={setConnectorType} />
  );
}
