import type { ReactElement, ReactNode } from 'react';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  label: string;
  value: Value;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value?: Value;
  onSelect: (value: Value) => void;
  onClose: () => void;
}

/** A single choice in a bottom sheet. */
export function OptionSheet<Value>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet label={title} onClose={onClose}>
      {close => (
        <ListGroup isNested title={title}>
          {options.map(option => (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => {
                close();
                onSelect(option.value);
              }}
              className="min-h-[48px] flex-row items-center gap-3 px-4 py-2"
            >
              {option.leading}
              <Text variant="label" className="flex-1">
                {option.label}
              </Text>
              {option.value === value && <Icon name="check" color="primary" />}
            </Touchable>
          ))}
        </ListGroup>
      )}
    </Sheet>
  );
}
