import { radii } from '@mba/domain/look';
import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';

const merge = extendTailwindMerge({ extend: { theme: { borderRadius: Object.keys(radii) } } });

/** Joins class names; where two conflict, the later wins. */
export const cn = (...classes: ClassValue[]) => merge(clsx(classes));
