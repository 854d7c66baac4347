import { signOut } from '@mba/domain/api/account';
import { useMutation } from '@tanstack/react-query';
import { LogOut, type LucideIcon, Menu, X } from 'lucide-react';
import { type ComponentType, useState } from 'react';
import { NavLink } from 'react-router';
import { call } from '../api/call';
import { queryClient } from '../api/hooks';
import { SIGNED_OUT, useSession } from '../api/session';
import { IconButton } from '../ui/Button';
import { classes } from '../ui/classes';
import { Brand } from './Brand';

export interface ConsolePage {
  path: string;
  Component: ComponentType;
  menu?: { label: string; icon: LucideIcon };
}

function Account() {
  const email = useSession((session) => session.email);
  const leave = useMutation({
    mutationFn: () => call(signOut),
    onSettled() {
      useSession.setState(SIGNED_OUT);
      queryClient.clear();
    },
  });
  return (
    <div className="mt-auto flex items-center justify-between gap-2 border-t pl-3 pt-3">
      <span className="truncate text-secondary">{email}</span>
      <IconButton label="Sign out" icon={LogOut} busy={leave.isPending} onClick={() => leave.mutate()} />
    </div>
  );
}

/** A column on a wide window, and a bar that unfolds on a narrow one. */
export function Sidebar({ pages }: { pages: ConsolePage[] }) {
  const [open, setOpen] = useState(false);
  return (
    <header className="flex shrink-0 flex-col gap-4 border-b bg-card p-3 lg:sticky lg:top-0 lg:h-screen lg:w-60 lg:overflow-y-auto lg:border-b-0 lg:border-r">
      <div className="flex items-center justify-between px-2 lg:py-3">
        <Brand />
        <span className="lg:hidden">
          <IconButton
            label="Menu"
            icon={open ? X : Menu}
            aria-expanded={open}
            onClick={() => setOpen(!open)}
          />
        </span>
      </div>
      <div className={classes('grow flex-col gap-3 lg:flex', open ? 'flex' : 'hidden')}>
        <nav aria-label="Pages" className="flex flex-col gap-1">
          {pages.map(
            ({ path, menu }) =>
              menu && (
                <NavLink
                  key={path}
                  to={path}
                  end={path === '/'}
                  onClick={() => setOpen(false)}
                  className={({ isActive }) =>
                    classes(
                      'flex min-h-11 items-center gap-3 rounded-option px-3 font-semibold',
                      isActive
                        ? 'bg-brand-tint text-brand shadow-[inset_4px_0_0_currentColor]'
                        : 'text-secondary hover:bg-muted hover:text-text',
                    )
                  }
                >
                  <menu.icon size={20} /> {menu.label}
                </NavLink>
              ),
          )}
        </nav>
        <Account />
      </div>
    </header>
  );
}
