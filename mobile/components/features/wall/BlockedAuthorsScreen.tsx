import Ban from 'lucide-react-native/icons/ban';
import { Screen, ScreenHeader } from '@/components/layout';
import { Button, Card, EmptyState, QueryState, Text, toast } from '@/components/ui';
import { errorMessage } from '@/src/services/api';
import { useBlockedAuthors } from '@/src/services/wall-reading';
import { unblockAuthor, useWallWrite } from '@/src/services/wall-writing';

function BlockedAuthor({ id, displayName }: { id: string; displayName: string }) {
  const unblock = useWallWrite(unblockAuthor);
  return (
    <Card className="flex-row flex-wrap items-center rounded-row p-4">
      <Text variant="strong" className="shrink grow basis-40">
        {displayName}
      </Text>
      <Button
        label="Unblock"
        aria-label={`Unblock ${displayName}`}
        variant="tinted"
        size="sm"
        loading={unblock.isPending}
        onPress={() => unblock.mutate(id, { onError: (error) => toast.error(errorMessage(error)) })}
      />
    </Card>
  );
}

export function BlockedAuthorsScreen() {
  const blocked = useBlockedAuthors();
  return (
    <Screen header={<ScreenHeader title="Blocked authors" />} className="gap-3">
      <QueryState query={blocked}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((author) => <BlockedAuthor key={author.id} {...author} />)
          ) : (
            <EmptyState
              icon={Ban}
              title="Nobody is blocked"
              hint="To stop seeing someone, open the options of their post or reply on the wall."
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
