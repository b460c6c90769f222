import { View } from 'react-native';

import { useTheme } from '@/theme/use-theme';

import { Icon } from './icon';
import { ListRow, type ListRowContentProps } from './list-row';

interface RadioRowProps extends ListRowContentProps {
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps) {
  const { colors } = useTheme();
  return (
    <View style={isSelected && { backgroundColor: colors.input }}>
      <ListRow
        {...rowProps}
        role="radio"
        aria-checked={isSelected}
        titleColor={isSelected ? 'accent' : 'text'}
        trailing={
          <Icon
            name={isSelected ? 'radio-button-on' : 'radio-button-off'}
            size={22}
            color={isSelected ? 'accent' : 'inputBorder'}
          />
        }
      />
    </View>
  );
}
