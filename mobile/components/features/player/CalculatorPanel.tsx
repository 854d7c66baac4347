import { type Calculator, type CalculatorKey, CLEARED, press } from '@mba/domain/calculator';
import Delete from 'lucide-react-native/icons/delete';
import Radical from 'lucide-react-native/icons/radical';
import { useReducer } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, Text, Touchable } from '@/components/ui';
import { cn } from '@/src/lib/cn';

const ROWS: CalculatorKey[][] = [
  ['MC', '7', '8', '9', '÷', 'C'],
  ['MR', '4', '5', '6', '×', '⌫'],
  ['M+', '1', '2', '3', '−', '√'],
  ['1/x', '±', '0', '.', '+', '='],
];

const SPOKEN: Partial<Record<CalculatorKey, string>> = {
  MC: 'MC, clear memory',
  MR: 'MR, recall memory',
  'M+': 'M+, add to memory',
  '1/x': '1/x, reciprocal',
  '±': 'Change sign',
  '.': 'Point',
  '÷': 'Divide',
  '×': 'Multiply',
  '−': 'Minus',
  '+': 'Plus',
  C: 'Clear calculator',
  '⌫': 'Delete digit',
  '√': 'Square root',
  '=': 'Equals',
};

/** The app's typeface has neither sign. */
const ICONS: Partial<Record<CalculatorKey, typeof Delete>> = { '⌫': Delete, '√': Radical };

const TYPED: Record<string, CalculatorKey> = {
  '-': '−',
  '*': '×',
  '/': '÷',
  Enter: '=',
  Backspace: '⌫',
  Delete: 'C',
};

/** Its figures last while it is closed. */
export function useCalculator() {
  const [shown, toggle] = useReducer((was: boolean) => !was, false);
  const [calculator, onKey] = useReducer(press, CLEARED);
  /** While it is open, a computer's digits go to it rather than to the options. */
  function shortcutFor(typed: string) {
    if (!shown) return undefined;
    if (typed === 'Escape') return toggle;
    const key = TYPED[typed] ?? ROWS.flat().find((each) => each === typed && each !== 'C');
    return key && (() => onKey(key));
  }
  return { shown, toggle, calculator, onKey, shortcutFor };
}

function Key({ name, onPress }: { name: CalculatorKey; onPress: () => void }) {
  const icon = ICONS[name];
  const look =
    name === '=' ? 'bg-brand-from' : /^[\d.]$/.test(name) ? 'border border-border bg-page' : 'bg-muted';
  return (
    <Touchable
      aria-label={SPOKEN[name] ?? name}
      onPress={onPress}
      className={cn('flex-1 items-center justify-center rounded-option', look)}
    >
      {icon ? (
        <Icon icon={icon} size={18} />
      ) : (
        <Text variant="strong" maxFontSizeMultiplier={1.3} className={cn(name === '=' && 'text-on-fill')}>
          {name}
        </Text>
      )}
    </Touchable>
  );
}

/** It sits under the question rather than over it, so that the figures can be read while typing. */
export function CalculatorPanel({
  calculator,
  onKey,
}: {
  calculator: Calculator;
  onKey: (key: CalculatorKey) => void;
}) {
  const { display, pending, memory } = calculator;
  return (
    <View role="group" aria-label="Calculator" className="max-h-[50%] border-t border-border bg-card">
      <ScrollView contentContainerClassName="w-full max-w-[480px] gap-1 self-center px-3 pb-2">
        <View className="flex-row items-center gap-2 px-1 pt-1">
          <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.2} className="flex-1">
            {[memory !== 0 && 'M', pending && `${pending.left} ${pending.operator}`]
              .filter(Boolean)
              .join('  ')}
          </Text>
          <Text variant="title" role="status" aria-live="polite" maxFontSizeMultiplier={1.2}>
            {display}
          </Text>
        </View>
        {ROWS.map((row) => (
          <View key={row[0]} className="flex-row gap-1">
            {row.map((name) => (
              <Key key={name} name={name} onPress={() => onKey(name)} />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}
