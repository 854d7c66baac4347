import Ban from 'lucide-react-native/icons/ban';
import { Screen, ScreenHeader } from '@/components/layout';
import { Avatar, Button, EmptyState, QueryState, Row, toast } from '@/components/ui';
import { errorMessage } from '@/src/services/api';
import { useBlockedAuthors } from '@/src/services/wall-reading';
import { unblockAuthor, useWallWrite } from '@/src/services/wall-writing';

function BlockedAuthor({ id, displayName }: { id: string; displayName: string }) {
  const unblock = useWallWrite(unblockAuthor);
  return (
    <Row
      title={displayName}
      leading={<Avatar name={displayName} />}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${displayName}`}
          variant="tinted"
          size="sm"
          loading={unblock.isPending}
          onPress={() => unblock.mutate(id, { onError: (error) => toast.error(errorMessage(error)) })}
        />
      }
    />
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
