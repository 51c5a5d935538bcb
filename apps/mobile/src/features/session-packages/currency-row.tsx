import { data as currencyRecords } from 'currency-codes';
import Coins from 'lucide-react-native/icons/coins';
import { useState, type ReactElement } from 'react';
import { SearchSheet, ValueRow, type SearchOption } from '../../ui';

// ISO 4217 also assigns codes to metals, funds, units of account and testing.
const NON_CURRENCY_CODE_PATTERN = /^(BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW|X(AG|AU|B.|DR|PD|PT|SU|TS|UA|XX))$/;

function listCurrencyOptions(selectedCode: string): SearchOption[] {
  const options = currencyRecords
    .filter(({ code }) => !NON_CURRENCY_CODE_PATTERN.test(code))
    .map(({ code, currency, countries }) => ({
      value: code,
      title: code,
      subtitle: currency,
      searchText: [code, currency, ...countries].join(' '),
    }));
  return [
    ...options.filter(({ value }) => value === selectedCode),
    ...options.filter(({ value }) => value !== selectedCode),
  ];
}

type CurrencyRowProps = { value: string; isLocked: boolean; onChange: (currency: string) => void };

/** The list is searchable by code, name and country. */
export function CurrencyRow({ value, isLocked, onChange }: CurrencyRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow icon={Coins} label="Currency" value={value} onPress={isLocked ? undefined : () => setIsOpen(true)} />
      {isOpen && (
        <SearchSheet
          title="Choose a currency"
          searchLabel="Search by currency or country"
          options={listCurrencyOptions(value)}
          selectedValue={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
