import { View } from 'react-native';
import { Skeleton } from '@/components/ui';

/** The shape of a stem and four options. */
export const QUESTION_SHAPE = (
  <View className="gap-2">
    <Skeleton />
    <Skeleton />
    <Skeleton className="mb-4 w-3/5" />
    {['A', 'B', 'C', 'D'].map((letter) => (
      <Skeleton key={letter} className="h-[52px] rounded-option" />
    ))}
  </View>
);

/** Covers its parent until the question page is ready. */
export function QuestionSkeleton() {
  return (
    <View
      role="progressbar"
      aria-label="Loading the question"
      className="absolute inset-0 overflow-hidden bg-page px-5 pt-5"
    >
      {QUESTION_SHAPE}
    </View>
  );
}
