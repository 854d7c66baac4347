import { View } from 'react-native';
import { Skeleton } from '@/components/ui';

/** Covers its parent until the question page is ready. */
export function QuestionSkeleton() {
  return (
    <View
      role="progressbar"
      aria-label="Loading the question"
      className="absolute inset-0 gap-2 overflow-hidden bg-page px-5 pt-5"
    >
      <Skeleton />
      <Skeleton />
      <Skeleton className="mb-4 w-3/5" />
      {['A', 'B', 'C', 'D'].map((letter) => (
        <Skeleton key={letter} className="h-[52px] rounded-option" />
      ))}
    </View>
  );
}
