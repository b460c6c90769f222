import { useServices } from '@/services/services';

import { type DataLayer, getDataLayer } from './data-layer';

export function useDataLayer(): DataLayer {
  return getDataLayer(useServices());
}
