import { useState } from 'react';
import { RowGroup } from '../../components/ui/Card';
import type { Answer, Slot, SlotList, SlotValue, SlotValues } from '../../domain/models';
import { namesOtherPerson } from '../../domain/ownNames';
import { getSlotValue } from '../../domain/resolveLine';
import { useSetting, useUpdateSettings } from '../../runtime/useSettings';
import { ChoiceSheet } from './ChoiceSheet';
import { ClockSheet } from './ClockSheet';
import { addRecentValue } from './slotChoices';
import { SlotRow } from './SlotRow';

interface SlotPickersProps {
  line: Answer;
  slotLists: SlotList[];
  slotValues: SlotValues;
  onChange: (slotValues: SlotValues) => void;
}

export function SlotPickers({ line, slotLists, slotValues, onChange }: SlotPickersProps) {
  const recentValues = useSetting('recentSlotValues');
  const updateSettings = useUpdateSettings();
  const [openSlotName, setOpenSlotName] = useState<string | null>(null);

  const rows = (line.slots ?? []).flatMap(slot => {
    const list = slotLists.find(({ id }) => id === slot.listId);
    return list ? [{ slot, list, value: getSlotValue(slot, slotValues) }] : [];
  });
  const openRow = rows.find(row => row.slot.name === openSlotName);
  const PickerSheet = openRow?.list.picker === 'clock' ? ClockSheet : ChoiceSheet;

  function selectValue(slot: Slot, value: SlotValue) {
    // The latest name in a list becomes the traveller's own; see addOwnNames.
    if (!namesOtherPerson(line, slot)) {
      const listValues = addRecentValue(recentValues[slot.listId] ?? [], value);
      updateSettings({ recentSlotValues: { ...recentValues, [slot.listId]: listValues } });
    }
    onChange({ ...slotValues, [slot.name]: value });
    setOpenSlotName(null);
  }

  return (
    <>
      <RowGroup>
        {rows.map(({ slot: { name }, list, value }) => (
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
          onSelect={value => selectValue(openRow.slot, value)}
          onClose={() => setOpenSlotName(null)}
        />
      )}
    </>
  );
}
