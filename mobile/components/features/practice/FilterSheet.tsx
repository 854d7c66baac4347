import { practiceFilter, SHOWN, type PracticeFilter } from '@mba/domain/api/practice';
import { useState } from 'react';
import { View } from 'react-native';
import { TextSizeControl } from '@/components/features/question/TextSizeControl';
import { BottomSheet, Button, Chip, Text } from '@/components/ui';
import { DIFFICULTY_NAMES } from './wording';

const NAMES: Record<string, string> = {
  ...DIFFICULTY_NAMES,
  new: 'New',
  wrong: 'Wrong',
  bookmarked: 'Bookmarked',
};
const DIFFICULTIES = practiceFilter.shape.difficulty.unwrap().options;

export const filterNames = ({ show, difficulty }: PracticeFilter): string[] =>
  [show, difficulty].flatMap((value) => (value && NAMES[value]) ?? []);

interface ChoicesProps<Value> {
  label: string;
  values: readonly Value[];
  chosen: Value | undefined;
  onChoose: (value: Value | undefined) => void;
}

function Choices<Value extends string>({ label, values, chosen, onChoose }: ChoicesProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2 pb-2">
      <Text variant="label">{label}</Text>
      <View className="flex-row flex-wrap gap-2">
        {[undefined, ...values].map((value) => {
          const name = (value && NAMES[value]) ?? 'All';
          return (
            <Chip
              key={name}
              role="radio"
              label={name}
              selected={value === chosen}
              onPress={() => onChoose(value)}
            />
          );
        })}
      </View>
    </View>
  );
}

interface FilterSheetProps {
  filter: PracticeFilter;
  onApply: (filter: PracticeFilter) => void;
  onClose: () => void;
}

export function FilterSheet({ filter, onApply, onClose }: FilterSheetProps) {
  const [show, setShow] = useState(filter.show);
  const [difficulty, setDifficulty] = useState(filter.difficulty);

  function apply() {
    if (show !== filter.show || difficulty !== filter.difficulty) onApply({ show, difficulty });
    onClose();
  }

  return (
    <BottomSheet
      visible
      title="Filters"
      onClose={onClose}
      footer={<Button label="Show questions" onPress={apply} />}
    >
      <Choices label="Show" values={SHOWN} chosen={show} onChoose={setShow} />
      <Choices label="Difficulty" values={DIFFICULTIES} chosen={difficulty} onChoose={setDifficulty} />
      <TextSizeControl />
    </BottomSheet>
  );
}
