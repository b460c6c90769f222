import { View } from 'react-native';

import { Icon } from '@/components/icon';
import { createStyles } from '@/theme/create-styles';

import type { TicketPhoto } from '../lib/ticket-photos';
import { PhotoImage } from './photo-image';

interface PhotoThumbnailProps {
  photo: TicketPhoto | undefined;
  width: number;
  height: number;
}

export function PhotoThumbnail({ photo, width, height }: PhotoThumbnailProps) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, { width, height }]}>
      <Icon name={photo ? 'image-outline' : 'receipt-outline'} size={22} color="caption" />
      {photo && <PhotoImage key={photo.id} photo={photo} size="thumbnail" />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.tile,
    overflow: 'hidden',
  },
}));
