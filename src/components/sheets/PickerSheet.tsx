import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { matchesSearch } from '../../domain/text';
import { Button } from '../buttons/Button';
import { EmptyListText } from '../feedback/EmptyListText';
import { CheckRow } from '../fields/CheckRow';
import { SearchField } from '../fields/SearchField';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 7;

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
}

interface PickerSheetProps<Value extends string> {
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  isMultiple?: boolean;
  onChange(values: Value[]): void;
  onClose(): void;
}

export function PickerSheet<Value extends string>({
  title,
  options,
  values,
  isMultiple,
  onChange,
  onClose,
}: PickerSheetProps<Value>): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const selectedValues = new Set(values);
  const matches = options.filter((option) =>
    matchesSearch(searchText, option.label, option.detail),
  );
  const areAllSelected = matches.every((option) => selectedValues.has(option.value));

  function setSelected(changedOptions: Option<Value>[], isSelected: boolean): void {
    const changedValues = new Set(changedOptions.map((option) => option.value));
    if (!isMultiple) {
      onClose();
      onChange([...changedValues]);
      return;
    }
    const otherValues = values.filter((value) => !changedValues.has(value));
    onChange(isSelected ? [...otherValues, ...changedValues] : otherValues);
  }

  const footer = isMultiple && (
    <>
      {matches.length > 1 && (
        <Button
          variant="secondary"
          label={t(areAllSelected ? 'common.selectNone' : 'common.selectAll')}
          onPress={() => setSelected(matches, !areAllSelected)}
        />
      )}
      <Button label={t('common.done')} isWide onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={footer}
      hasOwnScrolling
      // The search field stays still while the number of matches changes.
      isFullHeight={searchText !== ''}
    >
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label={t('common.search')} onSearch={setSearchText} />
      )}
      <FlatList
        data={matches}
        keyboardShouldPersistTaps="handled"
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => (
          <CheckRow
            role={isMultiple ? 'checkbox' : 'radio'}
            label={item.label}
            detail={item.detail}
            isChecked={selectedValues.has(item.value)}
            onChange={(isSelected) => setSelected([item], isSelected)}
          />
        )}
        ListEmptyComponent={
          <EmptyListText text={t(options.length > 0 ? 'common.noMatches' : 'common.noOptions')} />
        }
      />
    </Sheet>
  );
}
