import { listReportedPosts, removePost, restorePost } from '@mba/domain/api/moderation';
import { type Post, WALL_LIMITS } from '@mba/domain/api/wall';
import { Check, Trash2 } from 'lucide-react';
import { useState } from 'react';
import { call } from '../../api/call';
import { useAction, usePaged } from '../../api/hooks';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { Card, Page } from '../../ui/Page';
import { EmptyState, ErrorNotice, QueryState } from '../../ui/States';
import { Pager } from '../../ui/Table';
import { counted, indianTime } from '../../ui/words';

function ReportedPost({ post }: { post: Post }) {
  const [removing, setRemoving] = useState(false);
  const params = { id: post.id };
  const restore = useAction(() => call(restorePost, { params }), { done: 'Reports dismissed' });
  const remove = useAction(() => call(removePost, { params }), {
    done: 'Post removed',
    onDone: () => setRemoving(false),
  });
  return (
    <Card className="[overflow-wrap:anywhere]">
      <div className="flex flex-wrap items-center gap-2">
        <span className="font-semibold">{post.authorName}</span>
        <span className="grow text-secondary">{indianTime(post.createdAt)}</span>
        {post.edited && <Badge>Edited</Badge>}
        <Badge tone="warning">{counted(post.reported, 'report')}</Badge>
        <Badge tone={post.hidden ? 'wrong' : 'neutral'}>{post.hidden ? 'Hidden' : 'Still shown'}</Badge>
      </div>
      <p className="whitespace-pre-wrap">{post.text}</p>
      {post.imageUrl && (
        <img
          src={post.imageUrl}
          alt="Attached to the post"
          className="max-h-80 max-w-full self-start rounded-option"
        />
      )}
      <ErrorNotice error={restore.error} />
      <div className="flex flex-wrap gap-2">
        <Button icon={Check} busy={restore.isPending} onClick={() => restore.mutate()}>
          {post.hidden ? 'Restore' : 'Keep'}
        </Button>
        <Button variant="danger" icon={Trash2} onClick={() => setRemoving(true)}>
          Remove
        </Button>
      </div>
      {removing && (
        <ConfirmDialog
          danger
          title="Remove this post?"
          confirmLabel="Remove post"
          action={remove}
          onConfirm={() => remove.mutate()}
          onClose={() => setRemoving(false)}
        >
          Its replies and image go with it. This cannot be undone.
        </ConfirmDialog>
      )}
    </Card>
  );
}

export function ReportedPostsPage() {
  const { query, paging } = usePaged(listReportedPosts, { query: {} });
  return (
    <Page
      title="Reported posts"
      description={`A post is hidden at ${WALL_LIMITS.reportsToHide} reports. Once you keep or restore it, the same people cannot report it again.`}
    >
      <QueryState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            items.map((post) => <ReportedPost key={post.id} post={post} />)
          ) : (
            <EmptyState title="Nothing to review" hint="A post shows here from its first report." />
          )
        }
      </QueryState>
      <Pager {...paging} />
    </Page>
  );
}
