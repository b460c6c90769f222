import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useToast } from '@/components/toast';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { useErrorToast } from '@/components/use-error-toast';
import { useRequireAccount } from '@/features/auth/hooks/use-require-account';
import { useOrigin } from '@/features/map/hooks/use-origin';
import type { Point } from '@/lib/geometry';
import { playConfirmHaptic } from '@/lib/haptics';

import { usePlaces } from '../api/use-places';
import { getPlaceName, PLACE_TITLES, type PlaceKind } from '../lib/place';
import { getDraftLabel, type PlaceDraft } from '../lib/place-draft';

function buildDraft({ label, lat, lng }: Point & { label: string }): PlaceDraft {
  return { point: { lat, lng }, address: { label, lat, lng } };
}

export function usePlaceForm(kind: PlaceKind) {
  const navigation = useNavigation();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const requireAccount = useRequireAccount();
  const origin = useOrigin();
  const { places, savePlace } = usePlaces();
  const [editedDraft, setEditedDraft] = useState<PlaceDraft | null>(null);
  const [isSaving, setIsSaving] = useState(false);
  const { allowLeaving } = useDiscardGuard(editedDraft !== null);

  const savedPlace = places.find((place) => place.kind === kind);
  const draft = editedDraft ?? (savedPlace ? buildDraft(savedPlace) : null);
  const pinStart = draft?.point ?? origin?.point;

  async function submitDraft() {
    if (!draft || !(await requireAccount())) return;
    setIsSaving(true);
    try {
      await savePlace({ kind, label: getDraftLabel(draft), ...draft.point });
    } catch (error) {
      showErrorToast('Couldn’t save', error);
      setIsSaving(false);
      return;
    }
    playConfirmHaptic();
    showToast({ title: `${PLACE_TITLES[kind]} saved` });
    allowLeaving();
    navigation.goBack();
  }

  return {
    savedPlace,
    draft,
    draftName: editedDraft ? getDraftLabel(editedDraft) : savedPlace && getPlaceName(savedPlace),
    isSaving,
    submitDraft,
    selectAddress: (address: Point & { label: string }) => setEditedDraft(buildDraft(address)),
    movePin: (point: Point) => setEditedDraft({ point, address: draft?.address ?? null }),
    /** Undefined until the map has a position to start from. */
    dropPin: pinStart && (() => setEditedDraft({ point: pinStart, address: null })),
  };
}
