import type { AdminTest } from '@mba/domain/api/admin-tests';
import { groupDigits } from '@mba/domain/characters';
import { SECTION_NAMES } from '@mba/domain/exams';
import { Figures } from '../../ui/Figures';
import { indianTime } from '../../ui/words';

export function TestFacts({ opensAt, closesAt, durationMin, sections, sectionTimesMin, takers }: AdminTest) {
  const paper = sections.map(({ section, count }, index) => (
    <span key={section} className="block">
      {count} {SECTION_NAMES[section]}
      {sectionTimesMin && ` in ${sectionTimesMin[index]} min`}
    </span>
  ));
  return (
    <Figures
      values={{
        'Opens (IST)': indianTime(opensAt),
        'Closes (IST)': indianTime(closesAt),
        Duration: `${durationMin} min`,
        Questions: paper,
        Takers: groupDigits(takers),
      }}
    />
  );
}
