import { SECTION_NAMES } from '@mba/domain/exams';
import { MINUTE } from '@mba/domain/india-time';
import { weakestSection } from '@mba/domain/result-reading';
import { canStart, nextLiveOpening } from '@mba/domain/test-phase';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';
import { marksText, whenText } from '@/components/features/tests/wording';
import { Row, Text } from '@/components/ui';
import { goHome, useAppNavigation } from '@/src/lib/navigation';
import type { Result } from '@/src/services/results';
import { useNow } from '@/src/services/server-clock';

export function NextSteps({ result }: { result: Result }) {
  const navigation = useAppNavigation();
  const now = useNow(MINUTE);
  const { test, analysis } = result;
  const { topicId } = test;
  const weakest = analysis && weakestSection(analysis.sections);
  return (
    <View className="gap-2">
      <Text variant="label" role="heading" className="px-1">
        What to do next
      </Text>
      {weakest && (
        <Row
          icon={Dumbbell}
          title={`Practise ${SECTION_NAMES[weakest.section]}`}
          hint={`Your weakest section here: ${marksText(weakest.score)} out of ${weakest.maxScore}`}
          onPress={() => navigation.navigate('PracticeSection', { section: weakest.section })}
        />
      )}
      {topicId && (
        <Row
          icon={Dumbbell}
          title="Practise this topic"
          hint="Other questions, with no clock"
          onPress={() => navigation.navigate('PracticeTopic', { topicId })}
        />
      )}
      {canStart(test, now) && (
        <Row
          icon={RotateCcw}
          title="Take it again"
          hint="Your percentile and rank stay as they are"
          onPress={() => navigation.navigate('TestLobby', { testId: test.id }, { pop: true })}
        />
      )}
      <Row
        icon={ClipboardList}
        title="Pick another test"
        hint={
          test.nextOpensAt
            ? `The next live test is ${whenText(nextLiveOpening(test.nextOpensAt, now), now)}`
            : 'Live, topic-wise or grand'
        }
        onPress={() => goHome(navigation, 'Tests')}
      />
    </View>
  );
}
