import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { PressableScale } from '@/components/pressable-scale';
import { Row } from '@/components/row';
import { createStyles } from '@/theme/create-styles';

import type { TicketPhoto } from '../lib/ticket-photos';
import { PhotoThumbnail } from './photo-thumbnail';
import { PhotoViewer } from './photo-viewer';

interface PhotoGridProps {
  photos: TicketPhoto[];
  onRemove?(photoId: string): void;
}

/** Thumbnails that open the viewer. */
export function PhotoGrid({ photos, onRemove }: PhotoGridProps) {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (photos.length === 0) return null;

  return (
    <Row isWrapping>
      {photos.map((photo, index) => (
        <View key={photo.id}>
          <PressableScale
            aria-label={`View photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
          >
            <PhotoThumbnail photo={photo} width={100} height={124} />
          </PressableScale>
          {onRemove && (
            <PressableScale
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo.id)}
              style={styles.removeButton}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} />
              </View>
            </PressableScale>
          )}
        </View>
      ))}
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: {
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
}));
