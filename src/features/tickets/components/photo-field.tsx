import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { FullScreenModal } from '@/components/full-screen-modal';
import { Row } from '@/components/row';
import { useServices } from '@/services/services';

import { MAX_PHOTO_COUNT } from '../lib/ticket';
import type { TicketPhoto } from '../lib/ticket-photos';
import { PhotoGrid } from './photo-grid';

const LIMIT_MESSAGE = `A ticket holds up to ${MAX_PHOTO_COUNT} photos.`;

interface PhotoFieldProps {
  photos: TicketPhoto[];
  onAdd(uris: string[]): void;
  onRemove(photoId: string): void;
}

export function PhotoField({ photos, onAdd, onRemove }: PhotoFieldProps) {
  const { Camera, pickFromLibrary } = useServices().photos;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [isPicking, setIsPicking] = useState(false);
  const [error, setError] = useState<string>();
  const remainingCount = MAX_PHOTO_COUNT - photos.length;

  function addPhotos(uris: string[]) {
    setIsCameraOpen(false);
    // Some Android pickers ignore the selection limit.
    setError(uris.length > remainingCount ? `${LIMIT_MESSAGE} The rest were left out.` : undefined);
    onAdd(uris.slice(0, remainingCount));
  }

  async function pickPhotos() {
    setIsPicking(true);
    try {
      addPhotos(await pickFromLibrary(remainingCount));
    } catch {
      setError('That file isn’t a photo we can read. Choose another one.');
    }
    setIsPicking(false);
  }

  return (
    <Field
      label="Photos"
      counter={{ count: photos.length, limit: MAX_PHOTO_COUNT }}
      error={error}
      hint={
        remainingCount > 0
          ? 'The ticket, the sign and your car all help if you contest it.'
          : `${LIMIT_MESSAGE} Remove one to add another.`
      }
    >
      <PhotoGrid
        photos={photos}
        onRemove={(photoId) => {
          setError(undefined);
          onRemove(photoId);
        }}
      />
      {remainingCount > 0 && (
        <Row isWrapping>
          <Button
            label="Camera"
            icon="camera-outline"
            variant="tonal"
            isDisabled={isPicking}
            style={styles.button}
            onPress={() => {
              Keyboard.dismiss();
              setIsCameraOpen(true);
            }}
          />
          <Button
            label="Library"
            icon="images-outline"
            variant="tonal"
            isLoading={isPicking}
            style={styles.button}
            onPress={pickPhotos}
          />
        </Row>
      )}
      {isCameraOpen && (
        <FullScreenModal title="Take a photo" onClose={() => setIsCameraOpen(false)}>
          <Camera onCapture={(uri) => addPhotos([uri])} />
        </FullScreenModal>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
