import { useStoredValue } from '@/api/use-stored-value';

import type { ConnectorType } from '../lib/charger';

/** The list and the map layer share this choice. Null is any connector. */
export function useConnectorFilter() {
  const [connectorType = null, setConnectorType] = useStoredValue<ConnectorType | null>(
    'connector-filter',
  );
  return { connectorType, setConnectorType };
}
