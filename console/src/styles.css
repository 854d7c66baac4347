@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-page text-sm text-text accent-brand antialiased;
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-brand;
  }
}

@layer components {
  .link {
    @apply font-semibold text-brand underline-offset-2 hover:underline;
  }
  .caps {
    @apply text-xs font-semibold uppercase tracking-wider text-secondary;
  }
}
