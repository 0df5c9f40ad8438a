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
  onFocusChange?: (focused: boolean) => void;
};

/**
 * Uncontrolled, because writing text back into the field breaks a Hangul
 * syllable being composed. Text that the owner sets starts a new field.
 */
export function SearchField({
  label,
  text,
  onChange,
  focusRequest,
  onFocusChange,
}: Props): ReactNode {
  const intl = useIntl();
  const input = useRef<TextInput>(null);
  const [start, setStart] = useState({key: 0, text});
  const typed = useRef(text);

  useEffect(() => {
    if (text === typed.current) return;
    typed.current = text;
    // Clearing keeps the keyboard open.
    if (text === '') input.current?.clear();
    // eslint-disable-next-line react-hooks/set-state-in-effect -- State could lag a keystroke and restart the field mid-syllable; the ref cannot.
    else setStart(({key}) => ({key: key + 1, text}));
  }, [text]);

  useEffect(() => {
    if (focusRequest) input.current?.focus();
  }, [focusRequest]);

  return (
    <View style={styles.field}>
      <Icon name="magnify" color={colors.muted} />
      <TextInput
        key={start.key}
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        defaultValue={start.text}
        onChangeText={next => {
          typed.current = next;
          onChange(next);
        }}
        onFocus={() => onFocusChange?.(true)}
        onBlur={() => onFocusChange?.(false)}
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
