import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceSheetProps<Value> {
  title: string;
  options: readonly { label: string; value: Value }[];
  value: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice from a list. Selecting closes the sheet. */
export function ChoiceSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: ChoiceSheetProps<Value>): ReactElement {
  return (
    <Sheet onClose={onClose}>
      {close => (
        <>
          <Text role="heading" variant="titleLarge" className="px-1">
            {title}
          </Text>
          <ListGroup isNested>
            {options.map(option => (
              <Touchable
                key={option.label}
                role="radio"
                aria-checked={option.value === value}
                onPress={() => {
                  onSelect(option.value);
                  close();
                }}
                className="min-h-[50px] flex-row items-center justify-between px-4"
              >
                <Text variant="label">{option.label}</Text>
                {option.value === value && <Icon name="check-circle" color="primary" />}
              </Touchable>
            ))}
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}
