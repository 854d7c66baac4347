// Exact whole-number arithmetic for the key checks.
import { range } from '../../src/checking';

export const gcd = (a: number, b: number): number => (b === 0 ? a : gcd(b, a % b));

export const lcm = (a: number, b: number): number => (a * b) / gcd(a, b);

export const divisors = (n: number): number[] => range(1, n).filter((d) => n % d === 0);

export const isSquare = (n: number): boolean => Number.isInteger(Math.sqrt(n));

export const digits = (n: number | bigint): number[] => [...String(n)].map(Number);

export const factorial = (n: number): bigint => range(1, n).reduce((total, k) => total * BigInt(k), 1n);

/** How many times in a row `factor` divides `n`. */
export const timesDividing = (n: bigint, factor: bigint): number =>
  n % factor === 0n ? 1 + timesDividing(n / factor, factor) : 0;
