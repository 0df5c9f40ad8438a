import {type ReactNode, useEffect, useRef, useState} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, TextInput, View} from 'react-native';

import {MAX_QUERY_LENGTH} from '../../domain/search/terms';
import {defineMessages} from '../lib/defineMessages';
import {colors, TOUCH} from '../lib/theme';
import {Icon} from './Icon';
import {IconButton} from './IconButton';

const m = defineMessages({
  clear: {
    id: 'search.clear',
    description: 'Empties a search field',
    defaultMessage: 'Clear search',
  },
});

type Props = {
  label: string;
  text: string;
  onChange: (text: string) => void;
  /** Each new value takes the focus. */
  focusRequest?: object;
};

/**
 * Uncontrolled, because writing text back into the field breaks a Hangul
 * syllable being composed. The owner can only empty it.
 */
export function SearchField({
  label,
  text,
  onChange,
  focusRequest,
}: Props): ReactNode {
  const intl = useIntl();
  const input = useRef<TextInput>(null);
  const [firstText] = useState(text);
  const typed = useRef(text);

  useEffect(() => {
    if (text === '' && typed.current !== '') {
      typed.current = '';
      input.current?.clear();
    }
  }, [text]);

  useEffect(() => {
    if (focusRequest) input.current?.focus();
  }, [focusRequest]);

  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.muted} />
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        defaultValue={firstText}
        onChangeText={next => {
          typed.current = next;
          onChange(next);
        }}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          color={colors.muted}
          label={intl.formatMessage(m.clear)}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: 16,
    paddingLeft: 14,
    borderRadius: 30,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH + 2,
    paddingHorizontal: 8,
    fontSize: 16,
    color: colors.ink,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
