import { Stack } from 'expo-router';
import { useState } from 'react';

import type { Photo } from '@/services/photo-editor';

import { CaptureStep } from './capture-step';
import { CropStep } from './crop-step';

export function ScanScreen() {
  const [photo, setPhoto] = useState<Photo>();
  return (
    <>
      {/* The iOS back swipe would take over a rightward drag of the crop. */}
      <Stack.Screen options={{ gestureEnabled: !photo }} />
      {photo ? (
        <CropStep photo={photo} onRetake={() => setPhoto(undefined)} />
      ) : (
        <CaptureStep onPhoto={setPhoto} />
      )}
    </>
  );
}
