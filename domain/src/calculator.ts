/** CAT's on-screen calculator: it works strictly left to right, so 2 + 3 × 4 is 20. */

const OPERATORS = {
  '+': (left: number, right: number) => left + right,
  '−': (left: number, right: number) => left - right,
  '×': (left: number, right: number) => left * right,
  '÷': (left: number, right: number) => left / right,
};
const FUNCTIONS = { '√': Math.sqrt, '1/x': (value: number) => 1 / value };

type Operator = keyof typeof OPERATORS;
type Digit = `${0 | 1 | 2 | 3 | 4 | 5 | 6 | 7 | 8 | 9}`;
export type CalculatorKey =
  Digit | Operator | keyof typeof FUNCTIONS | '.' | '±' | '=' | 'C' | '⌫' | 'MC' | 'MR' | 'M+';

export interface Calculator {
  display: string;
  /** `typed` takes more digits; `worked` is a whole operand; `awaited` has had none since the operator. */
  operand: 'typed' | 'worked' | 'awaited';
  pending: { left: number; operator: Operator } | null;
  memory: number;
}

export const CALCULATOR_DIGITS = 12;
const ERROR = 'Error';
export const CLEARED: Calculator = { display: '0', operand: 'typed', pending: null, memory: 0 };

function showing(calculator: Calculator, value: number): Calculator {
  if (!Number.isFinite(value)) return { ...calculator, display: ERROR, operand: 'worked', pending: null };
  return { ...calculator, display: String(Number(value.toPrecision(CALCULATOR_DIGITS))), operand: 'worked' };
}

function typed(calculator: Calculator, key: Digit | '.'): Calculator {
  const before = calculator.operand === 'typed' ? calculator.display : '0';
  if (key === '.' ? before.includes('.') : before.replace(/\D/g, '').length >= CALCULATOR_DIGITS)
    return calculator;
  return { ...calculator, operand: 'typed', display: (before + key).replace(/^(-?)0(?=\d)/, '$1') };
}

function settled(calculator: Calculator): Calculator {
  const { pending, display } = calculator;
  const value = pending ? OPERATORS[pending.operator](pending.left, Number(display)) : Number(display);
  return showing({ ...calculator, pending: null }, value);
}

function withOperator(calculator: Calculator, operator: Operator): Calculator {
  const left = calculator.operand === 'awaited' ? calculator : settled(calculator);
  if (left.display === ERROR) return left;
  return { ...left, operand: 'awaited', pending: { left: Number(left.display), operator } };
}

export function press(calculator: Calculator, key: CalculatorKey): Calculator {
  const { display, operand, memory } = calculator;
  switch (key) {
    case 'C':
      return { ...CLEARED, memory };
    case '⌫':
      if (operand !== 'typed') return calculator;
      return { ...calculator, display: /^-?\d$/.test(display) ? '0' : display.slice(0, -1) };
    case '±':
      if (operand !== 'typed') return showing(calculator, -Number(display));
      return { ...calculator, display: display.startsWith('-') ? display.slice(1) : `-${display}` };
    case '=':
      return settled(calculator);
    case '√':
    case '1/x':
      return showing(calculator, FUNCTIONS[key](Number(display)));
    case 'MC':
      return { ...calculator, memory: 0 };
    case 'MR':
      return showing(calculator, memory);
    case 'M+':
      return display === ERROR
        ? calculator
        : { ...calculator, operand: 'worked', memory: memory + Number(display) };
    case '+':
    case '−':
    case '×':
    case '÷':
      return withOperator(calculator, key);
    default:
      return typed(calculator, key);
  }
}
