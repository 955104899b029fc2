import { type ReactElement, useState } from 'react';
import { Icon } from '@shared/components/Icon';
import { Touchable } from '@shared/components/Touchable';
import { useTranslation } from '@shared/i18n/useTranslation';
import { EmojiSheet } from './EmojiPicker';

export function EmojiButton({ onSelect }: { onSelect: (emoji: string) => void }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('composer.insertEmoji');
  return (
    <>
      <Touchable
        aria-label={label}
        onPress={() => setIsOpen(true)}
        className="h-composer w-composer items-center justify-center"
      >
        <Icon name="emoticon-outline" color="textTertiary" />
      </Touchable>
      {isOpen && <EmojiSheet label={label} onSelect={onSelect} onClose={() => setIsOpen(false)} />}
    </>
  );
}
