import type { Schema } from '@/api/types';
import { getDistanceMeters, type Point } from '@/lib/geometry';

export type Charger = Schema<'ChargerResponse'>;
export type Connector = Schema<'ChargerConnector'>;
export type ConnectorType = Connector['type'];

export const CONNECTOR_NAMES: Record<ConnectorType, string> = {
  j1772: 'J1772',
  ccs: 'CCS',
  nacs: 'NACS (Tesla)',
  chademo: 'CHAdeMO',
  outlet: 'Wall outlet',
  other: 'Other',
};

/** A null `connectorType` matches every charger. */
export function hasConnector(charger: Charger, connectorType: ConnectorType | null): boolean {
  return connectorType === null || charger.connectors.some(({ type }) => type === connectorType);
}

/** Returns the highest listed power among the connectors of `connectorType`, or among all. */
export function getMaxPowerKw(
  { connectors }: Charger,
  connectorType: ConnectorType | null = null,
): number | null {
  const powers = connectors
    .filter(({ type }) => connectorType === null || type === connectorType)
    .flatMap(({ powerKw }) => powerKw ?? []);
  return powers.length > 0 ? Math.max(...powers) : null;
}

export function formatPower(powerKw: number | null): string {
  return powerKw === null ? 'Power not listed' : `${Number(powerKw.toFixed(1))} kW`;
}

export function formatConnectorNames({ connectors }: Charger): string {
  return [...new Set(connectors.map(({ type }) => CONNECTOR_NAMES[type]))].join(', ');
}

export function sortByDistance(chargers: readonly Charger[], origin: Point): Charger[] {
  return [...chargers].sort(
    (first, second) => getDistanceMeters(origin, first) - getDistanceMeters(origin, second),
  );
}

/** The feed can list several numbers in one field; this dials the first. */
export function getPhoneUrl(phone: string): string {
  return `tel:${phone.replace(/\D/g, '').replace(/^1/, '').slice(0, 10)}`;
}
