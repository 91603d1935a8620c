import { limits } from '@yedina/contract/limits';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../theme/styles';
import { IconButton } from '../controls/IconButton';
import { Icon } from '../pictures/Icon';
import { Input } from './Input';

const pauseMilliseconds = 350;

interface SearchFieldProps {
  label: string;
  placeholder: string;
  isSearching?: boolean;
  /** Called once the typing pauses. Until then a keystroke redraws this field and nothing else. */
  onSearch: (text: string) => void;
}

export function SearchField({ isSearching, onSearch, ...input }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const [text, setText] = useState('');
  const search = useEffectEvent(onSearch);
  useEffect(() => {
    const timer = setTimeout(() => search(text.trim()), pauseMilliseconds);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <Input
      {...input}
      value={text}
      onChange={setText}
      enterKeyHint="search"
      autoCapitalize="none"
      maxLength={limits.searchLength}
      dictationLimit={limits.searchLength}
      before={
        <View aria-hidden style={{ paddingStart: 12 }}>
          {isSearching ? (
            <ActivityIndicator color={colours.bronze} />
          ) : (
            <Icon name="search" tone="soft" size={20} />
          )}
        </View>
      }
      after={
        text !== '' && <IconButton icon="x" label={t('search.clear')} onPress={() => setText('')} />
      }
    />
  );
}
