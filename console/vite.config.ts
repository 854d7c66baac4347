import react from '@vitejs/plugin-react';
import autoprefixer from 'autoprefixer';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';
import look from './tailwind.config';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  css: { postcss: { plugins: [tailwind(look), autoprefixer()] } },
  // The preview carries KaTeX and its fonts, and loads only when it is shown.
  build: { chunkSizeWarningLimit: 1200 },
  server: { proxy: { '^/(admin/api|auth|me|images)\\b': 'http://127.0.0.1:3000' } },
});
