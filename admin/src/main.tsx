import '@fontsource/inter/400.css';
import '@fontsource/inter/600.css';
import './kit/kit.css';

import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { Router } from 'wouter';

import { App } from './App';
import { queryClient } from './core/queries';
import { askBeforeLeaving } from './core/unsaved';
import { Colours } from './kit/Colours';

createRoot(document.getElementById('root') as HTMLElement).render(
  <QueryClientProvider client={queryClient}>
    <Router base="/admin" aroundNav={askBeforeLeaving}>
      <Colours />
      <App />
    </Router>
  </QueryClientProvider>,
);
