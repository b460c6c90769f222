import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '@/api/use-is-online';
import { FullScreenModal } from '@/components/full-screen-modal';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { ZoomableView } from '@/components/zoomable-view';

import type { TicketPhoto } from '../lib/ticket-photos';
import { PhotoImage } from './photo-image';

interface PhotoViewerProps {
  photos: TicketPhoto[];
  initialIndex: number;
  onClose(): void;
}

export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps) {
  const isOnline = useIsOnline();
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  const lastIndex = photos.length - 1;
  const index = Math.max(0, Math.min(requestedIndex, lastIndex));
  const photo = photos[index];
  if (!photo) return null;

  const title = photos.length > 1 ? `Photo ${index + 1} of ${photos.length}` : 'Photo';

  return (
    <FullScreenModal title={title} onClose={onClose}>
      <ZoomableView key={photo.id} onSwipe={(step) => setRequestedIndex(index + step)}>
        {/* The cached thumbnail shows until the full image arrives, which offline it may not. */}
        {'url' in photo && <PhotoImage photo={photo} size="thumbnail" contentFit="contain" />}
        <PhotoImage photo={photo} size="full" contentFit="contain" />
      </ZoomableView>
      <Row justify="space-between">
        {lastIndex > 0 && (
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            variant="floating"
            isDisabled={index === 0}
            onPress={() => setRequestedIndex(index - 1)}
          />
        )}
        <Text variant="caption" align="center" style={styles.hint}>
          {isOnline || 'uri' in photo
            ? 'Pinch or double-tap to zoom'
            : 'Offline — the full photo may not load'}
        </Text>
        {lastIndex > 0 && (
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            variant="floating"
            isDisabled={index === lastIndex}
            onPress={() => setRequestedIndex(index + 1)}
          />
        )}
      </Row>
    </FullScreenModal>
  );
}

const styles = StyleSheet.create({ hint: { flex: 1 } });
