import { type Map as MapLibreMap, Marker } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState } from 'react';

import type { MapMarker } from '@/services/map';

export function BrowserMarker({ map, ...props }: MapMarker & { map: MapLibreMap }) {
  const { point, anchor = 'center', onPress } = props;
  const [element, setElement] = useState<HTMLElement | null>(null);
  const isDraggable = props.onDragEnd !== undefined;
  const reportDragEnd = useEffectEvent((marker: Marker) => {
    const { lat, lng } = marker.getLngLat();
    props.onDragEnd?.({ lat, lng });
  });

  useEffect(() => {
    if (!element) {
      return;
    }
    const marker = new Marker({ element, anchor, draggable: isDraggable });
    marker.setLngLat([point.lng, point.lat]).addTo(map);
    marker.on('dragend', () => reportDragEnd(marker));
    return () => void marker.remove();
  }, [map, element, anchor, isDraggable, point.lat, point.lng]);

  // MapLibre moves the inner element into its own container; React unmounts the outer one.
  return (
    <div>
      <div
        ref={setElement}
        role={onPress ? 'button' : 'img'}
        aria-label={props.label}
        onClick={onPress}
        style={{
          zIndex: props.zIndex,
          cursor: 'pointer',
          pointerEvents: onPress || isDraggable ? 'auto' : 'none',
        }}
      >
        {props.content}
      </div>
    </div>
  );
}

export function UserPositionDot() {
  const style = {
    width: 14,
    height: 14,
    borderRadius: '50%',
    background: '#3B82F6',
    boxShadow: '0 0 0 3px #FFFFFF, 0 0 0 16px rgba(59, 130, 246, 0.22)',
  };
  return <div style={style} />;
}
