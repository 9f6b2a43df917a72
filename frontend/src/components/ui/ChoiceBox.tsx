import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { boxClasses, type BoxState } from './TextBox';
import { Touchable } from './Touchable';

interface ChoiceBoxProps extends BoxState {
  label: string;
  chosen: string | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A field that shows what is chosen, and opens a picker. Its name is "label: chosen". */
export function ChoiceBox({
  label,
  chosen,
  placeholder = 'Choose',
  icon = 'chevron-down',
  onPress,
  ...state
}: ChoiceBoxProps) {
  return (
    <Touchable
      aria-label={`${label}: ${chosen ?? placeholder}`}
      onPress={onPress}
      className={boxClasses(state)}
    >
      <Text
        variant="value"
        color={chosen ? 'ink' : 'muted'}
        numberOfLines={1}
        className="flex-1 py-3"
      >
        {chosen ?? placeholder}
      </Text>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}
