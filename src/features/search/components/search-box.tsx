import arrowBackIcon from '@iconify-icons/material-symbols/arrow-back';
import { MAX_QUERY_CHARS } from '@modules/city/filter/filter';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { IconButton } from '@/components/icon-button';
import { SearchField } from '@/components/search-field';
import { useLayout } from '@/hooks/use-layout';

import { useIsSearching, useSearchActions, useSearchText } from '../hooks/use-search';

export function SearchBox(): ReactElement {
  const { t } = useTranslation('search');
  const { cramped } = useLayout();
  const input = useRef<TextInput>(null);
  const text = useSearchText();
  const searching = useIsSearching();
  const { type, cancel, submit } = useSearchActions();

  const change = (changed: string): void => {
    // Clearing a finished search is a wish to see the whole map, not to type.
    if (changed === '' && !searching) return cancel();
    if (changed === '') input.current?.focus();
    type(changed);
  };
  const closeButton = (
    <View style={styles.close}>
      <IconButton icon={arrowBackIcon} label={t('close')} onPress={cancel} />
    </View>
  );

  return (
    <SearchField
      {...(searching && { leading: closeButton })}
      label={t('label')}
      maxLength={MAX_QUERY_CHARS}
      onChangeText={change}
      onFocus={() => type(text)}
      // Someone who only tabs through the box is on the way to the nearest help, which search hides.
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Tab' && text === '' && cancel()}
      onSubmitEditing={submit}
      placeholder={t(cramped ? 'shortLabel' : 'label')}
      ref={input}
      style={styles.box}
      value={text}
    />
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  // Takes just the room of the icon that it replaces, so that the text stays still.
  close: { marginHorizontal: -12 },
});
