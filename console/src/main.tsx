import '@fontsource/be-vietnam-pro/400.css';
import '@fontsource/be-vietnam-pro/600.css';
import '@fontsource/be-vietnam-pro/800.css';
import './styles.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router';
import { queryClient } from './api/hooks';
import { PAGES } from './pages';
import { Crash, NotFound } from './shell/Lost';
import { Shell } from './shell/Shell';

const router = createBrowserRouter(
  [
    {
      element: <Shell pages={PAGES} />,
      ErrorBoundary: Crash,
      children: [
        ...PAGES.map(({ path, Component }) => ({ path, Component })),
        { path: '*', Component: NotFound },
      ],
    },
  ],
  { basename: '/admin' },
);

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
    </QueryClientProvider>
  </StrictMode>,
);
