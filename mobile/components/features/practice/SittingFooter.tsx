import type { PracticeQuestion } from '@mba/domain/api/practice';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui';
import { useAppNavigation } from '@/src/lib/navigation';
import type { SittingState } from './useSitting';
import { wallPostAbout } from './wording';

interface SittingFooterProps {
  sitting: SittingState;
  question: PracticeQuestion;
  isLast: boolean;
  onNext: () => void;
}

export function SittingFooter({ sitting, question, isLast, onNext }: SittingFooterProps) {
  const navigation = useAppNavigation();
  const { bookmarked, toggleBookmark, outcomes } = sitting;
  return (
    <View className="flex-row items-center gap-2">
      {(question.locked || !question.fromTest) && (
        <IconButton
          icon={Bookmark}
          label={bookmarked ? 'Remove bookmark' : 'Bookmark'}
          colour={bookmarked ? 'brand' : 'text'}
          filled={bookmarked}
          onPress={toggleBookmark}
        />
      )}
      {!question.locked && (
        <Button
          label="Ask on wall"
          variant="secondary"
          size="sm"
          className="shrink"
          onPress={() => navigation.navigate('Compose', wallPostAbout(question))}
        />
      )}
      <Button
        label={isLast ? 'Finish' : 'Next'}
        variant={outcomes[question.id] ? 'primary' : 'tinted'}
        className="min-h-12 grow px-4"
        onPress={onNext}
      />
    </View>
  );
}
