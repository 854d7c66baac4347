import { summaryOf } from '@mba/domain/palette';
import { Banner, Button, Dialog, Text } from '@/components/ui';
import { AnswerSummary } from './AnswerSummary';
import { useAttempt, useSections } from './use-attempt';

interface SubmitDialogProps {
  attemptId: string;
  onSubmit: () => void;
  onClose: () => void;
}

export function SubmitDialog({ attemptId, onSubmit, onClose }: SubmitDialogProps) {
  const { answered, total } = summaryOf(useSections(attemptId).flatMap(({ states }) => states));
  const sectionsAhead = useAttempt(
    attemptId,
    ({ sitting: { test, sectionIndex } }) => sectionIndex + 1 < (test.sectionTimesMin?.length ?? 0),
  );
  return (
    <Dialog
      visible
      title="Submit the test?"
      onClose={onClose}
      actions={
        <>
          <Button label="Submit test" onPress={onSubmit} />
          <Button label="Keep going" variant="secondary" size="sm" onPress={onClose} />
        </>
      }
    >
      {sectionsAhead && (
        <Banner tone="warning" message="This ends the whole test, with the sections still to come." />
      )}
      <Text className="text-secondary">{`You have answered ${answered} of ${total}. Answers cannot change after this.`}</Text>
      <AnswerSummary attemptId={attemptId} />
    </Dialog>
  );
}
