import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Schemas } from '@shared/api/types';
import { CardView } from './CardView';
import { ComponentButton } from './ComponentButton';
import { ComponentMenu } from './ComponentMenu';

interface ComponentSelection {
  type: Schemas['InteractionType'];
  componentId?: string;
  optionId?: string;
}

interface ComponentsViewProps {
  components: Schemas['MessageComponents'];
  /** It shows its progress, and every control is disabled. */
  pendingSelection?: ComponentSelection;
  isDisabled?: boolean;
  onSelect: (selection: ComponentSelection) => void;
}

/** The card, menu and buttons of a bot's message. */
export function ComponentsView({
  components: { card, menu, buttons = [] },
  pendingSelection,
  isDisabled = false,
  onSelect,
}: ComponentsViewProps): ReactElement {
  const isLocked = isDisabled || pendingSelection !== undefined;
  const controls = (
    <>
      {menu && (
        <ComponentMenu
          menu={menu}
          pendingOptionId={pendingSelection?.optionId}
          isDisabled={isLocked || menu.isDisabled === true}
          isInCard={card !== undefined}
          onSelect={optionId => onSelect({ type: 'menu', componentId: menu.id, optionId })}
        />
      )}
      {buttons.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {buttons.map(button => (
            <ComponentButton
              key={button.id}
              button={button}
              isPending={pendingSelection?.componentId === button.id}
              isDisabled={isLocked || button.isDisabled === true}
              onPress={() => onSelect({ type: 'button', componentId: button.id })}
            />
          ))}
        </View>
      )}
    </>
  );
  return card ? (
    <CardView card={card}>{controls}</CardView>
  ) : (
    <View className="gap-2">{controls}</View>
  );
}
