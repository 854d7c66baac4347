import { zodResolver } from '@hookform/resolvers/zod';
import { type Expert, grantExpert, listExperts, withdrawExpert } from '@mba/domain/api/moderation';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { call } from '../../api/call';
import { useAction, useApi } from '../../api/hooks';
import { Button } from '../../ui/Button';
import { ConfirmDialog } from '../../ui/Dialog';
import { TextField } from '../../ui/Field';
import { Card, Page } from '../../ui/Page';
import { QueryState } from '../../ui/States';
import { type Column, Table } from '../../ui/Table';

function GrantForm() {
  const { register, handleSubmit, reset, formState } = useForm({
    resolver: zodResolver(grantExpert.body),
    defaultValues: { email: '' },
  });
  const grant = useAction((body: { email: string }) => call(grantExpert, { body }), {
    done: 'Expert role granted',
    onDone: () => reset(),
  });
  return (
    <Card title="Add an expert">
      <form noValidate className="flex flex-col gap-4" onSubmit={handleSubmit((body) => grant.mutate(body))}>
        <TextField
          label="E-mail address"
          type="email"
          hint="The address that they sign in with."
          error={formState.errors.email?.message ?? grant.error?.message}
          className="max-w-md"
          {...register('email')}
        />
        <Button type="submit" variant="primary" busy={grant.isPending} className="self-start">
          Grant the role
        </Button>
      </form>
    </Card>
  );
}

function WithdrawButton({ id, email }: Expert) {
  const [asking, setAsking] = useState(false);
  const withdraw = useAction(() => call(withdrawExpert, { params: { id } }), {
    done: 'Expert role withdrawn',
    onDone: () => setAsking(false),
  });
  return (
    <>
      <Button variant="quiet" aria-label={`Withdraw from ${email}`} onClick={() => setAsking(true)}>
        Withdraw
      </Button>
      {asking && (
        <ConfirmDialog
          danger
          title="Withdraw the expert role?"
          confirmLabel="Withdraw the role"
          action={withdraw}
          onConfirm={() => withdraw.mutate()}
          onClose={() => setAsking(false)}
        >
          {email} becomes an aspirant. Their posts and replies stay, without the badge.
        </ConfirmDialog>
      )}
    </>
  );
}

const COLUMNS: Column<Expert>[] = [
  { header: 'Name', cell: ({ displayName }) => displayName ?? 'No profile yet' },
  { header: 'E-mail address', cell: ({ email }) => email },
  { header: 'Role', cell: (expert) => <WithdrawButton {...expert} />, className: 'text-right' },
];

export function ExpertsPage() {
  const experts = useApi(listExperts);
  return (
    <Page
      title="Experts"
      description="An expert has a badge on the wall, and can accept an answer in any thread."
    >
      <GrantForm />
      <QueryState query={experts}>
        {({ items }) => (
          <Table
            label="Experts"
            columns={COLUMNS}
            rows={items}
            rowKey={({ id }) => id}
            empty={{ title: 'No experts yet', hint: 'Add one by their e-mail address.' }}
          />
        )}
      </QueryState>
    </Page>
  );
}
