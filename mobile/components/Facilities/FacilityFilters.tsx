import type { FacilityType } from '@detention/core';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { TextField } from '@/components/ui/TextField';
import type { DirectoryQuery, DirectoryQueryStore } from './directory-query';
import { TYPE_OPTIONS } from './facility-types';

const FILTERS = [{ value: undefined, label: 'All' }, ...TYPE_OPTIONS];
const HIDDEN = { value: 'hidden', label: 'Hidden' } as const;

export function FacilityFilters({
  query,
  hasHidden,
}: {
  query: DirectoryQueryStore;
  hasHidden: boolean;
}): ReactElement {
  const { q, type, wantsHidden } = useStore(query);
  const ask = (change: Partial<DirectoryQuery>): void => query.setState({ wantsHidden: false, more: 0, ...change });
  return (
    <Card>
      <TextField
        label="Search facilities"
        placeholder="Name, street, city or state"
        value={q}
        onChangeText={(typed) => ask({ q: typed })}
        inputMode="search"
        autoCorrect={false}
        maxLength={100}
      />
      <Chips<FacilityType | 'hidden' | undefined>
        label="Facility type"
        options={hasHidden ? [...FILTERS, HIDDEN] : FILTERS}
        value={wantsHidden && hasHidden ? HIDDEN.value : type}
        onChange={(chosen) => ask(chosen === HIDDEN.value ? { wantsHidden: true } : { type: chosen })}
      />
    </Card>
  );
}
