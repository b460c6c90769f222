import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/empty-state';

import { PLACE_ICONS, type PlaceKind } from '../lib/place';

const PROMPTS: Record<PlaceKind, { title: string; message: string }> = {
  home: {
    title: 'Where do you live?',
    message: 'Get your garbage, recycling and sweeping days, with a reminder the evening before.',
  },
  work: {
    title: 'Where do you work?',
    message: 'Check parking near work in one tap, and get that area’s sweeping days and alerts.',
  },
};

export function AddPlacePrompt({ kind }: { kind: PlaceKind }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={PLACE_ICONS[kind]}
      {...PROMPTS[kind]}
      action={{ label: `Add ${kind}`, onPress: () => navigation.navigate('PlaceForm', { kind }) }}
    />
  );
}
