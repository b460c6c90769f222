import type { Point } from '@/lib/geometry';
import type { LocationPermission } from '@/services/location';

/** The state of the stand-ins, kept across reloads. */
export interface PreviewSettings {
  apiUrl: string;
  isOffline: boolean;
  locationPermission: LocationPermission;
  position?: Point;
}

const STORAGE_KEY = 'evenside-preview';

export function readPreviewSettings(): PreviewSettings {
  return {
    apiUrl: 'http://localhost:8000',
    isOffline: false,
    locationPermission: 'undetermined',
    ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
  };
}

export function updatePreviewSettings(changes: Partial<PreviewSettings>): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...readPreviewSettings(), ...changes }));
}
