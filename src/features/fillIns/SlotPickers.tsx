import { useState } from 'react';
import { RowGroup } from '../../components/ui/Card';
import type { Slot, SlotList, SlotValue, SlotValues } from '../../domain/models';
import { getSlotValue } from '../../domain/resolveLine';
import { useSetting, useUpdateSettings } from '../../runtime/useSettings';
import { ChoiceSheet } from './ChoiceSheet';
import { ClockSheet } from './ClockSheet';
import { addRecentValue } from './slotChoices';
import { SlotRow } from './SlotRow';

interface SlotPickersProps {
  slots: Slot[];
  slotLists: SlotList[];
  slotValues: SlotValues;
  onChange: (slotValues: SlotValues) => void;
}

export function SlotPickers({ slots, slotLists, slotValues, onChange }: SlotPickersProps) {
  const recentValues = useSetting('recentSlotValues');
  const updateSettings = useUpdateSettings();
  const [openSlotName, setOpenSlotName] = useState<string | null>(null);

  const rows = slots.flatMap(slot => {
    const list = slotLists.find(({ id }) => id === slot.listId);
    return list ? [{ name: slot.name, list, value: getSlotValue(slot, slotValues) }] : [];
  });
  const openRow = rows.find(row => row.name === openSlotName);
  const PickerSheet = openRow?.list.picker === 'clock' ? ClockSheet : ChoiceSheet;

  function selectValue(name: string, list: SlotList, value: SlotValue) {
    const listValues = addRecentValue(recentValues[list.id] ?? [], value);
    updateSettings({ recentSlotValues: { ...recentValues, [list.id]: listValues } });
    onChange({ ...slotValues, [name]: value });
    setOpenSlotName(null);
  }

  return (
    <>
      <RowGroup>
        {rows.map(({ name, list, value }) => (
          <SlotRow
            key={name}
            list={list}
            value={value}
            onChange={newValue => onChange({ ...slotValues, [name]: newValue })}
            onOpenPicker={() => setOpenSlotName(name)}
          />
        ))}
      </RowGroup>
      {openRow && (
        <PickerSheet
          list={openRow.list}
          value={openRow.value}
          recentValues={recentValues[openRow.list.id] ?? []}
          onSelect={value => selectValue(openRow.name, openRow.list, value)}
          onClose={() => setOpenSlotName(null)}
        />
      )}
    </>
  );
}
