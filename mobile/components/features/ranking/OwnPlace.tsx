import type { Ranking } from '@mba/domain/api/ranking';
import { groupDigits } from '@mba/domain/characters';
import Trophy from 'lucide-react-native/icons/trophy';
import { Row } from '@/components/ui';
import { pointsInWords } from './wording';

/** Where the user stands, however far below the list. It opens their own study pattern. */
export function OwnPlace({ table: { me, ranked }, onPress }: { table: Ranking; onPress: () => void }) {
  return (
    <Row
      icon={Trophy}
      onPress={onPress}
      title={me ? `You are #${groupDigits(me.rank)} of ${groupDigits(ranked)}` : 'You are not ranked yet'}
      hint={
        me
          ? `${pointsInWords(me.points)} · See your pattern`
          : 'Points that you earn show here within the hour.'
      }
    />
  );
}
