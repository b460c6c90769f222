interface CachedQuery {
  state: { data?: { dataVersion: string } };
}

/** Query options that fetch once for each `dataVersion`, and keep the old data until then. */
export function buildVersionedOptions(dataVersion: string | undefined) {
  return {
    enabled: ({ state }: CachedQuery) =>
      dataVersion !== undefined && state.data?.dataVersion !== dataVersion,
    staleTime: 0,
    structuralSharing: false,
  };
}
