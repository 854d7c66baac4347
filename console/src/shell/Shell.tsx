import { Outlet, ScrollRestoration } from 'react-router';
import { useSession } from '../api/session';
import { SignInForm } from '../features/sign-in/SignInForm';
import { Dialog } from '../ui/Dialog';
import { Card } from '../ui/Page';
import { Toast } from '../ui/Toast';
import { Brand } from './Brand';
import { type ConsolePage, Sidebar } from './Sidebar';

export function Shell({ pages }: { pages: ConsolePage[] }) {
  const { token, email } = useSession();
  if (!email) {
    return (
      <main className="mx-auto flex min-h-screen max-w-md flex-col justify-center gap-6 p-5">
        <Brand />
        <h1 className="text-[32px] font-extrabold leading-10 tracking-tight">Sign in to the console</h1>
        <Card>
          <SignInForm />
        </Card>
      </main>
    );
  }
  return (
    <div className="flex min-h-screen flex-col lg:flex-row">
      <Sidebar pages={pages} />
      <main className="min-w-0 grow p-5 lg:p-8">
        <Outlet />
      </main>
      {/* The page stays mounted beneath, so a half-written form outlives the session. */}
      {!token && (
        <Dialog title="Sign in again">
          <p className="text-secondary">Your session has ended. What you typed is still here.</p>
          <SignInForm />
        </Dialog>
      )}
      <Toast />
      <ScrollRestoration />
    </div>
  );
}
