import { useNavigation } from '@react-navigation/native';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';

export function PremiumPrompt({ title, message }: { title: string; message: string }) {
  const navigation = useNavigation();
  return (
    <ListGroup>
      <ListRow
        icon="sparkles"
        title={title}
        titleColor="accent"
        subtitle={message}
        onPress={() => navigation.navigate('Premium')}
      />
    </ListGroup>
  );
}
