import closeIcon from '@iconify-icons/material-symbols/close';
import searchIcon from '@iconify-icons/material-symbols/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '@/constants/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextBox, type TextBoxProps } from './text-box';

interface SearchFieldProps extends TextBoxProps {
  /** The placeholder, and the field's spoken name. */
  readonly label: string;
}

export function SearchField({ label, style, ...box }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextBox
      aria-label={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon color="muted" glyph={searchIcon} />}
      placeholder={label}
      role="searchbox"
      style={[styles.pill, style]}
      trailing={
        box.value !== '' && (
          <IconButton
            color="muted"
            icon={closeIcon}
            label={t('clearText')}
            onPress={() => box.onChangeText('')}
          />
        )
      }
      {...box}
    />
  );
}

const styles = StyleSheet.create({
  pill: { borderRadius: RADIUS.panel },
});
