import { View } from 'react-native';
import { cn } from '@/src/lib/cn';

/** A grey block; give it the size and corners of what it stands in for. */
export function Skeleton({ className }: { className?: string }) {
  return <View className={cn('h-4 rounded-full bg-muted web:motion-safe:animate-pulse', className)} />;
}

/** Stands in for a list of Rows. */
export function SkeletonRows({ count = 4 }: { count?: number }) {
  return (
    <View className="gap-3">
      {Array.from({ length: count }, (_, place) => (
        <View key={place} className="flex-row items-center gap-3 rounded-row border border-border p-4">
          <Skeleton className="h-11 w-11" />
          <View className="flex-1 gap-2">
            <Skeleton className="w-2/3" />
            <Skeleton className="h-3 w-2/5" />
          </View>
        </View>
      ))}
    </View>
  );
}
