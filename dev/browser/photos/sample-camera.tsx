import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { CameraShutter } from '@/services/native/camera-shutter';
import type { CameraProps } from '@/services/photos';
import { radii } from '@/theme/metrics';

/** Returns the data URL of a drawn parking sign. */
function drawSampleScene(): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: 1200, height: 1600 });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');

  context.fillStyle = '#A9C7E8';
  context.fillRect(0, 0, 1200, 1600);
  context.fillStyle = '#5B6472';
  context.fillRect(575, 900, 50, 700);
  context.fillStyle = '#FFFFFF';
  context.fillRect(310, 300, 580, 820);
  context.lineWidth = 14;
  context.strokeStyle = context.fillStyle = '#12703F';
  context.strokeRect(338, 328, 524, 764);
  context.font = 'bold 92px sans-serif';
  context.textAlign = 'center';
  ['2 HOUR', 'PARKING', '8AM–6PM', 'SAMPLE'].forEach((line, index) =>
    context.fillText(line, 600, 500 + index * 160),
  );
  return canvas.toDataURL('image/jpeg', 0.8);
}

export function SampleCamera({ onCapture }: CameraProps) {
  const [uri] = useState(drawSampleScene);
  return (
    <>
      <Image source={{ uri }} accessibilityLabel="Viewfinder" style={styles.viewfinder} />
      <CameraShutter onPress={() => onCapture(uri)} />
    </>
  );
}

const styles = StyleSheet.create({ viewfinder: { flex: 1, borderRadius: radii.lg } });
