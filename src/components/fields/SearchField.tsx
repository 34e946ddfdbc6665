import debounce from 'lodash.debounce';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { colors } from '../../constants/theme';
import { IconButton } from '../buttons/IconButton';
import { useFocusedFieldRef } from '../scrolling/focusedField';
import { getControlClasses } from './FieldFrame';
import { INPUT_CLASSES } from './TextField';

const DEBOUNCE_MS = 200;

interface SearchFieldProps {
  label: string;
  autoFocus?: boolean;
  /** Called once typing pauses. It must be a stable function, such as a state setter. */
  onSearch(text: string): void;
}

export function SearchField({ label, autoFocus, onSearch }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useFocusedFieldRef(isFocused, 'top');
  const scheduleSearch = useMemo(() => debounce(onSearch, DEBOUNCE_MS), [onSearch]);
  useEffect(() => scheduleSearch.cancel, [scheduleSearch]);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(newText);
  }

  return (
    <View ref={frameRef} className={getControlClasses(undefined, isFocused)}>
      <Search size={20} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={text}
        onChangeText={changeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className={INPUT_CLASSES}
      />
      {text !== '' && (
        <View className="-mr-3">
          <IconButton
            icon={X}
            label={t('common.clearSearch')}
            isPlain
            onPress={() => changeText('')}
          />
        </View>
      )}
    </View>
  );
}
