import { OPTION_LETTERS } from '@mba/domain/exams';
import type { QuestionPage } from '@mba/domain/question-page/view';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useRef, useSyncExternalStore } from 'react';
import { Notice, QueryState } from '../../ui/States';
import type * as Renderer from './renderer';
import { useSettled } from './use-settled';

export interface Previewed {
  set?: { passage: string; imageUrl?: string | null };
  stem: string;
  imageUrl?: string | null;
  options: string[];
  correctIndex?: number | null;
  explanation?: string;
}

const darkScheme = matchMedia('(prefers-color-scheme: dark)');
function onSchemeChange(notify: () => void) {
  darkScheme.addEventListener('change', notify);
  return () => darkScheme.removeEventListener('change', notify);
}

function problemsIn({ renderProblems }: typeof Renderer, { set, stem, options, explanation }: Previewed) {
  const named = (part: string, text = '', option = false) =>
    renderProblems(text, { option }).map((problem) => `${part}: ${problem}`);
  const problems = [
    ...named('Passage', set?.passage),
    ...named('Question', stem),
    ...options.flatMap((option, index) => named(`Option ${OPTION_LETTERS[index]}`, option, true)),
    ...named('Explanation', explanation),
  ];
  return [...new Set(problems)];
}

function Phone({ renderer, json }: { renderer: typeof Renderer; json: string }) {
  const frame = useRef<HTMLDivElement>(null);
  const page = useRef<QuestionPage>(null);
  const theme = useSyncExternalStore(onSchemeChange, () => (darkScheme.matches ? 'dark' : 'light'));
  const question = useMemo(() => JSON.parse(json) as Previewed, [json]);
  const problems = useMemo(() => problemsIn(renderer, question), [renderer, question]);

  useEffect(() => {
    page.current = frame.current && renderer.mountQuestionPage(frame.current, () => {});
    return () => page.current?.destroy();
  }, [renderer]);

  useEffect(() => {
    const { set, correctIndex, explanation = '' } = question;
    page.current?.show({
      // The page draws a question again only when its id changes, so the content is the id.
      question: { ...question, id: json, set: set && { ...set, id: json } },
      chosenIndex: correctIndex ?? null,
      disabled: true,
      reveal:
        correctIndex === undefined && !explanation
          ? null
          : {
              correctIndex: correctIndex ?? null,
              explanation,
              verdict: correctIndex === undefined ? 'No key yet' : undefined,
            },
      theme,
      textScale: 1,
    });
  }, [renderer, question, json, theme]);

  return (
    <>
      {problems.map((problem) => (
        <Notice key={problem} tone="warning">
          {problem}
        </Notice>
      ))}
      <div
        ref={frame}
        className="min-h-64 shrink-0 overflow-hidden rounded-row outline outline-4 outline-muted"
      />
    </>
  );
}

/** A form with its question beside it, at a small phone's width, on the app's own renderer. */
export function WithPreview({ question, children }: { question: Previewed; children: ReactNode }) {
  const json = useSettled(JSON.stringify(question));
  const renderer = useQuery({
    queryKey: ['renderer'],
    queryFn: () => import('./renderer'),
    staleTime: 'static',
  });
  return (
    <div className="flex flex-col gap-8 xl:flex-row xl:items-start">
      {children}
      <section
        aria-label="Preview"
        className="flex w-[360px] max-w-full shrink-0 flex-col gap-3 xl:sticky xl:top-6"
      >
        <h2 className="caps">On a phone</h2>
        <QueryState query={renderer}>{(loaded) => <Phone renderer={loaded} json={json} />}</QueryState>
      </section>
    </div>
  );
}
