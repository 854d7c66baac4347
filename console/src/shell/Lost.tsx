import { Button, ButtonLink } from '../ui/Button';
import { Page } from '../ui/Page';

export function NotFound() {
  return (
    <Page
      title="No such page"
      description="The address may be mistyped."
      actions={<ButtonLink to="/">Go to the overview</ButtonLink>}
    />
  );
}

export function Crash() {
  return (
    <main className="p-8">
      <Page
        title="Something went wrong"
        description="Whatever you had saved is safe."
        actions={<Button onClick={() => location.reload()}>Reload</Button>}
      />
    </main>
  );
}
