import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/empty-state';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';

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

interface AddPlacePromptProps {
  kind: PlaceKind;
  /** Shows one row, for a screen that has other content. */
  isCompact?: boolean;
}

export function AddPlacePrompt({ kind, isCompact }: AddPlacePromptProps) {
  const navigation = useNavigation();
  const { title, message } = PROMPTS[kind];
  const icon = PLACE_ICONS[kind];
  const label = `Add ${kind}`;
  const onPress = () => navigation.navigate('PlaceForm', { kind });

  return isCompact ? (
    <ListGroup>
      <ListRow icon={icon} title={label} titleColor="accent" subtitle={message} onPress={onPress} />
    </ListGroup>
  ) : (
    <EmptyState icon={icon} title={title} message={message} action={{ label, onPress }} />
  );
}
